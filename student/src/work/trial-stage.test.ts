import { DAY, HOUR, iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { stillTrue } from '../endings';
import { askAgainAfter } from './ask-again';
import { stageAt } from './trial-stage';

const NINE = Date.parse('2027-03-12T22:00:00Z');
const START_BY = NINE + 30 * MINUTE;

const trialOf = (statuses, fields?) => ({
  ...{ id: 'sat', opensAt: iso(NINE), releaseAt: iso(NINE + 5 * HOUR), releasedAt: null, ...fields },
  papers: statuses.split(' ').map((status, slot) => {
    const isBegun = status === 'done' || status === 'sitting';
    const hasLimit = !isBegun && !statuses.includes('sitting');
    return { status, attemptId: isBegun ? `attempt-${slot}` : null, startBy: hasLimit ? iso(START_BY) : null };
  }),
});

function said(trial, now) {
  const { headline, detail, countdown, states } = stageAt(trial, now);
  return [states, headline, detail, ...Object.values(countdown ?? {})].join(' ').replace(/\s/g, ' ');
}

it.each([
  ['next later', NINE - 2 * DAY, /^waiting,later Starts at 9:00 am on Saturday 13 March\. .*itself\.$/],
  ['next later', NINE - 1, /^waiting,later .* Starts in 0:01$/],
  ['next later', NINE, /^ready,later Paper 1 of 2 is ready\. .* Time left to start 30:00$/],
  ['next', NINE, /^ready Your paper is ready/],
  ['sitting later', NINE + HOUR, /^sitting,later Paper 1 of 2 has started/],
  ['done next', START_BY, /^done,ready Paper 2 of 2 is ready/],
  ['done next later', START_BY + SECOND, /^done,missed,missed Paper 2 of 3 was not started in time\. Ask your tutor/],
  ['done done', NINE + HOUR, /finished the trial\. Results are planned for 2:00 pm on Saturday 13 March/],
  ['missed done', NINE + 5 * HOUR, /finished the trial\. Results come once everyone has finished/],
])('describes the papers "%s" at %i', (statuses, now, words) => expect(said(trialOf(statuses), now)).toMatch(words));

it('sends nobody to the tutor once the results are out', () => {
  const released = trialOf('done missed', { releasedAt: iso(NINE + HOUR) });
  expect(said(released, NINE + HOUR)).toBe(
    'done,missed This trial is over. The results have been released to parents.',
  );
});

it.each([
  ['next later', NINE - DAY, [225, 375]],
  ['next later', NINE - MINUTE, [45, 75]],
  ['done missed', NINE + HOUR, [11.25, 18.75]],
  ['done done', NINE + HOUR, [90, 150]],
])('asks again slowly, and not in step with other pages, with "%s" at %i', (statuses, now, seconds) => {
  const after = (chance) => askAgainAfter({ trials: [trialOf(statuses)] }, now, () => chance) / SECOND;
  expect([after(0), after(1)]).toEqual(seconds);
});

it('stops saying that a paper was handed in once the tutor has voided it', () => {
  const ending = { attemptId: 'attempt-0', trialId: 'sat', title: 'Time is up' };
  const titles = [[trialOf('done next')], [], [trialOf('next later')]].map((trials) => stillTrue(ending, trials).title);
  expect(titles).toEqual(['Time is up', 'Time is up', 'Your tutor cancelled that start']);
});
