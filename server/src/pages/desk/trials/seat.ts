import { LIMITS } from '@tracker/core/contract/limits';
import { extraTimeBody } from '@tracker/core/contract/trials';
import { counted } from '@tracker/core/rules/counted';
import { missing } from '../../../platform/db/find';
import type { Write } from '../../../platform/db/store';
import type { Db, Row } from '../../../platform/db/tables';
import { field } from '../../../platform/html/fields';
import { parseTyped, typedNumber } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { conflict, notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { describeSeats, type DescribedSeat, type SatPaper } from '../../../sitting/trials/describe-seats';
import { readRoll } from '../../../sitting/trials/read-roll';
import {
  allowStart,
  countLateAnswers,
  giveExtraTime,
  handInFor,
  readExtraMinutes,
  voidStart,
  type Seat,
} from '../../../sitting/trials/tutor-actions';
import { addConfirmation } from '../parts/confirm';
import { addForm, formCard } from '../parts/form';
import { button, card, table } from '../parts/pieces';
import { selfUpdating } from '../parts/self-updating';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { TUTORS_TOO, type DeskAsked } from '../staff-access';
import { codesFor, codeUse } from './codes';
import { readAskedTrial, rollUrl, seatUrl, TRIALS, type AskedTrial } from './queries';
import { endingOf, progressText, statusBadge, statusNote, timeText } from './wording';

const SEAT = `${TRIALS}/:id/children/:childId`;
const WORDING = { minutes: `must be a whole number from 0 to ${LIMITS.extraMinutes}` };

type AskedSeat = AskedTrial & { entry: DescribedSeat; seat: Seat; url: string; now: number };

async function readAskedSeat(db: Db, asked: DeskAsked, now: number): Promise<AskedSeat> {
  const { childId = '' } = asked.params;
  const found = await readAskedTrial(db, asked);
  const { trial, classes } = found;
  const own = await readRoll(db, trial, now, { childId, classIds: classes.map(({ id }) => id) });
  const [entry] = await describeSeats(db, trial, own, now);
  if (!entry) throw missing('children', childId);
  return { ...found, entry, seat: { trialId: trial.id, childId }, url: seatUrl(trial.id, childId), now };
}

const extraFacts = (minutes: number): Fact[] => [{ says: `The extra time is now ${counted(minutes, 'minute')}.` }];

function paperText({ entry, now }: AskedSeat, slot: number): string {
  const [paper, turn] = [entry.sat[slot], entry.turns[slot]];
  if (paper?.submittedAt)
    return [`Handed in at ${timeText(paper.submittedAt, now)}`, endingOf(paper)].filter(Boolean).join('; ');
  if (paper) return `Being sat, until ${timeText(paper.cutOffAt ?? now, now)}`;
  return turn?.status === 'missed' ? 'Missed' : 'Not started';
}

/** The slot of the paper that allowing a later start would open. */
function slotToAllow({ trial, entry, now }: AskedSeat): number | undefined {
  const next = entry.sat.findLastIndex(Boolean) + 1;
  return trial.closedAt === null && now >= trial.opensAt && !entry.open && next < entry.sat.length ? next : undefined;
}

function actionsOn(asked: AskedSeat, slot: number): Content {
  const { trial, entry, url } = asked;
  const paper = entry.sat[slot];
  const isOpen = trial.closedAt === null;
  if (!paper) return slot === slotToAllow(asked) && button(`${url}/allow`, 'Allow a later start', 'secondary');
  const to = `${url}/attempts/${paper.id}`;
  return html`<div class="actions">
    ${paper.submittedAt === null && button(`${to}/hand-in`, 'Hand in', 'secondary')}
    ${paper.uncountedAnswers > 0 && button(`${to}/count`, 'Count late answers')}
    ${isOpen && slot === entry.sat.findLastIndex(Boolean) && button(`${to}/void`, 'Void', 'risky')}
  </div>`;
}

interface PaperAction {
  ask(name: string, title: string, paper: SatPaper): { title: string; consequence: string; verb: string };
  act(write: Write, seat: Seat, attemptId: string): Promise<void>;
  note: string;
}

const PAPER_ACTIONS: Record<string, PaperAction> = {
  'hand-in': {
    ask: (name, title) => ({
      title: `Hand in ${title} for ${name}?`,
      consequence: 'The paper ends now, with the answers given so far. It cannot be reopened.',
      verb: 'Hand in',
    }),
    act: handInFor,
    note: 'The paper is handed in.',
  },
  void: {
    ask: (name, title) => ({
      title: `Void ${name}'s start of ${title}?`,
      consequence: `Every answer in it is deleted, and cannot be brought back. ${name} can then start the same paper again, with its full time, for at least the next 30 minutes.`,
      verb: 'Void this start',
    }),
    act: voidStart,
    note: 'The start is voided, and the paper can be started again.',
  },
  count: {
    ask: (name, title, { uncountedAnswers }) => ({
      title: `Count ${name}'s late answers in ${title}?`,
      consequence: `${counted(uncountedAnswers, 'answer')} reached us after the release. The device says that each was given in time, but the right answers could be seen by then. Counting marks the paper again, and may change bands and ranks. Writing that has changed goes back to the marking queue.`,
      verb: 'Count them',
    }),
    act: countLateAnswers,
    note: 'The late answers are counted.',
  },
};

export const seatPages: Routes = (app, services) => {
  const { store, clock, config } = services;
  const load = (asked: DeskAsked): Promise<AskedSeat> => readAskedSeat(store.db, asked, clock());
  const page = { section: 'Trials', roles: TUTORS_TOO } as const;

  addForm(app, {
    urls: [SEAT],
    roles: TUTORS_TOO,
    async load(asked) {
      const found = await load(asked);
      return { ...found, codeOf: await codesFor(services, found.trial, [found.seat.childId]) };
    },
    values: ({ entry }) => ({ minutes: entry.extraMinutes, ...seenValues(extraFacts(entry.extraMinutes)) }),
    draw(asked, form) {
      const { trial, entry, papers, classes, codeOf, now } = asked;
      const hint = 'In all, for each paper, the one being sat included. It does not reopen one that is handed in.';
      const slots = [...papers.entries()];
      return {
        title: entry.firstName,
        section: 'Trials',
        lead: `${trial.title} · ${classes.find(({ id }) => id === entry.classId)?.name} · student ID ${entry.childId}`,
        actions: button(rollUrl(trial.id), 'Back to the roll', 'secondary'),
        body: [
          selfUpdating(
            card(
              undefined,
              html`<p>${statusBadge(entry.status)} ${progressText(entry, papers, now)}. ${statusNote(entry, now)}</p>`,
              table(slots, {
                Paper: ([slot, { title }]: [number, Row<'papers'>]) => `${slot + 1}. ${title}`,
                State: ([slot]) => paperText(asked, slot),
                Actions: ([slot]) => actionsOn(asked, slot),
              }),
            ),
          ),
          trial.unsealedAt === null &&
            formCard(
              form,
              { submit: 'Save extra time', cancel: rollUrl(trial.id) },
              field({ name: 'minutes', label: 'Extra minutes', type: 'number', hint }, form),
            ),
          codeOf &&
            card(
              'Sign-in code',
              html`<p>${codeOf(entry.childId)}</p>
                <p>${codeUse(config.publicUrl)}</p>`,
            ),
        ],
      };
    },
    async submit({ seat, url }, typed) {
      const { minutes } = parseTyped(extraTimeBody, { minutes: typedNumber(typed.minutes) }, WORDING);
      await store.write(async (write) => {
        assertFresh(typed, extraFacts(await readExtraMinutes(write.db, seat)), extraFacts(minutes));
        await giveExtraTime(write, seat, minutes);
      });
      return { to: url, note: `The extra time is ${counted(minutes, 'minute')} for each paper.` };
    },
  });

  addConfirmation(app, store, { ...page, url: `${SEAT}/allow` }, async (asked) => {
    const found = await load(asked);
    const { entry, seat, url } = found;
    if (slotToAllow(found) === undefined)
      throw conflict('nothing_to_allow', `${entry.firstName} has no paper to start just now.`);
    return {
      title: `Allow ${entry.firstName} a later start?`,
      consequence:
        'The next paper can then be started for at least the next 30 minutes. An automatic release waits for it.',
      verb: 'Allow',
      isHarmless: true,
      cancel: url,
      act: (write) => allowStart(write, seat),
      done: { to: url, note: 'The next paper can be started for at least 30 minutes.' },
    };
  });

  for (const [name, { ask, act, note }] of Object.entries(PAPER_ACTIONS)) {
    addConfirmation(app, store, { ...page, url: `${SEAT}/attempts/:attemptId/${name}` }, async (asked) => {
      const { entry, papers, seat, url } = await load(asked);
      const slot = entry.sat.findIndex((each) => each !== undefined && each.id === asked.params.attemptId);
      const paper = entry.sat[slot];
      if (!paper) throw notFound('such start: it has been voided');
      return {
        ...ask(entry.firstName, papers[slot]?.title ?? '', paper),
        cancel: url,
        act: (write) => act(write, seat, paper.id),
        done: { to: url, note },
      };
    });
  }
};
