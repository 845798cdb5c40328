import type { Challenge, ChallengeStatus } from '@tracker/core/contract/challenges';
import type { Tone } from '@tracker/core/design/tokens';
import { challengeStatusAt, type ChallengeFacts } from '@tracker/core/rules/challenge';
import { counted } from '@tracker/core/rules/counted';
import { addDays } from '@tracker/core/rules/days';
import { hasClosed } from '@tracker/core/rules/opening-hours';
import { DAY, HOUR, MINUTE } from '@tracker/core/rules/time';
import dayjs from 'dayjs';

import { stateLooks } from '@/components/homework/looks';
import type { IconName } from '@/constants/icons';

/** Past its Sunday, a challenge that can still come in is overdue, as it is in Homework. */
export type ChallengeStanding = ChallengeStatus | 'overdue';

export const statusLooks: Record<ChallengeStanding, { label: string; icon: IconName; tone: Tone }> = {
  open: { label: 'Open', icon: 'challenge', tone: 'info' },
  due: { label: 'Due', icon: 'clock', tone: 'warning' },
  overdue: stateLooks.overdue,
  done: stateLooks.done,
  missed: stateLooks.missed,
};

const factsOf = ({ attemptState, dueFrom, dueAt, closesAt, lapsesAt }: Challenge): ChallengeFacts => ({
  attemptState,
  opensAt: null,
  dueFrom: Date.parse(dueFrom),
  dueAt: Date.parse(dueAt),
  closesAt: Date.parse(closesAt),
  lapsesAt: lapsesAt === null ? null : Date.parse(lapsesAt),
});

export function statusNow(challenge: Challenge, now: number): ChallengeStanding {
  const facts = factsOf(challenge);
  const status = challengeStatusAt(facts, now);
  return status === 'due' && now >= facts.dueAt ? 'overdue' : status;
}

/** "4 days 7 hours left", then "7 hours 59 min left", and never less than a minute. */
function timeLeftText(deadline: string, now: number): string {
  const left = Math.ceil(Math.max(1, Date.parse(deadline) - now) / MINUTE) * MINUTE;
  const [days, hours, minutes] = [Math.floor(left / DAY), Math.floor((left % DAY) / HOUR), (left % HOUR) / MINUTE];
  const parts = [days && counted(days, 'day'), hours && counted(hours, 'hour'), !days && minutes && `${minutes} min`];
  return `${parts.filter(Boolean).join(' ')} left`;
}

/** "Sun 14 Mar, 11:59 pm (Sydney)". */
const closingText = ({ closesInSydney: { day, time } }: Challenge): string =>
  `${dayjs(`${day}T${time}`).format('ddd D MMM, h:mm a')} (Sydney)`;

/** The card's large figure, and the line under it. */
export function figureOf(challenge: Challenge, now: number): [figure: string, detail: string] {
  const { score, maxScore, percent, passed, weekOf, dueAt, closesAt } = challenge;
  const status = statusNow(challenge, now);
  if (status === 'done') {
    if (score === null) return ['Awaiting marking', 'Submitted. Feedback comes with the mark.'];
    return [`${percent}%`, `Score ${score} of ${maxScore} · ${passed ? 'Pass' : 'Fail'}`];
  }
  const sunday = dayjs(addDays(weekOf, 6)).format('ddd D MMM');
  const closing = closingText(challenge);
  const isClosed = hasClosed(factsOf(challenge), now);
  if (status === 'missed') return ['Not submitted', isClosed ? `Closed ${closing}` : `Was due ${sunday}`];
  if (isClosed) return ['In progress', `Closed ${closing}, but it can still be handed in`];
  if (status === 'overdue') return [timeLeftText(closesAt, now), `Was due ${sunday}\nCloses ${closing}`];
  if (Date.parse(closesAt) >= Date.parse(dueAt)) return [timeLeftText(dueAt, now), `Due ${sunday}, 11:59 pm (Sydney)`];
  return [timeLeftText(closesAt, now), `Closes ${closing}`];
}

/** A card may be read after its week, offline or because the challenge was kept open. */
export function weekText({ weekOf, dueAt }: Challenge, now: number): string {
  const left = Date.parse(dueAt) - now;
  return left > 0 && left <= 7 * DAY + HOUR ? 'This week' : weekOfText(weekOf);
}

export const weekOfText = (monday: string): string => `Week of ${dayjs(monday).format('D MMM')}`;

const NO_CHALLENGE = 'No challenge this week';

/** What a reply with no current challenge can truthfully say at `now`. */
export const noChallengeText = (changesAt: string, now: number): string =>
  now >= Date.parse(changesAt) ? 'This week’s challenge hasn’t loaded' : NO_CHALLENGE;
