import { LIMITS } from '@tracker/core/contract/limits';
import type { Pulse, PulseQuery } from '@tracker/core/contract/student';
import { backOff } from '@tracker/core/rules/back-off';
import { SECOND } from '@tracker/core/rules/time';
import { isFinal, type Api } from '../api';
import { keepTrying, pause } from '../retry';
import type { Sitting } from './sitting';

const UNWATCHED_EVERY = 20 * SECOND;

/** False when the reminder cannot be shown just now. */
export type ShowReminder = (text: string) => boolean;

const hasNews = ({ lastSeq, reminders, cutOffAt }: Pulse, { after = 0, reminder, ...known }: PulseQuery): boolean =>
  lastSeq > after || (cutOffAt ?? undefined) !== known.cutOffAt || (reminders.at(-1)?.id ?? reminder) !== reminder;

/**
 * Tells the server that this page is there, and hears of reminders, the tutor and other screens, until the paper is over.
 * Only a paper in sight has its call held, because all of a browser's tabs share six connections.
 */
export class Heartbeat {
  private showReminder: ShowReminder | undefined;
  private readonly shown = new Set<string>();
  private turn = new AbortController();

  constructor(
    private readonly sitting: Sitting,
    private readonly api: Api,
  ) {
    sitting.addEventListener('change', () => sitting.isOver && this.turn.abort());
    void this.run();
  }

  /** Given while the paper is in sight. A reminder is shown only from a new reply, and so never after the end. */
  watch(showReminder: ShowReminder | undefined): void {
    this.showReminder = showReminder;
    this.callNow();
  }

  callNow(): void {
    this.turn.abort();
  }

  private async run(): Promise<void> {
    let failures = 0;
    let last: Pulse | undefined;
    // Until the paper comes into sight, which would cut a call short.
    await pause(SECOND, this.turn.signal);
    // A paper that has just been started needs no proof that the server is there.
    let isInTouch = this.sitting.sheet.lastSeq === 0;
    while (!this.sitting.isOver) {
      const { signal } = (this.turn = new AbortController());
      // After any break the first call is answered at once, which shows that the server is back.
      const wait = isInTouch && this.showReminder ? LIMITS.waitSeconds : 0;
      const after = Math.max(this.sitting.sheet.lastSeq, last?.lastSeq ?? 0);
      const cutOffAt = this.sitting.sheet.cutOffAt ?? undefined;
      const query = { wait, after, cutOffAt, reminder: last?.reminders.at(-1)?.id };
      const heldUntil = performance.now() + (wait * SECOND) / 2;
      last = await this.call(query, signal);

      // A server that is shutting down holds nothing, and must not be called in a tight loop.
      if (!last || (performance.now() < heldUntil && !hasNews(last, query))) {
        if (!signal.aborted) await pause(backOff((failures += 1)), signal);
      } else if (!this.showReminder) {
        failures = 0;
        await pause(UNWATCHED_EVERY, signal);
      } else if (wait > 0) {
        failures = 0;
      }
      if (signal.aborted) last = undefined;
      isInTouch = last !== undefined;
    }
  }

  private async call(query: PulseQuery, signal: AbortSignal): Promise<Pulse | undefined> {
    try {
      const pulse = await this.api.pulse(this.sitting.attemptId, query, signal);
      this.sitting.notePulse(pulse);
      this.showNext(pulse.reminders);
      return pulse;
    } catch (error) {
      if (isFinal(error)) this.sitting.noteGone(error);
      return undefined;
    }
  }

  private showNext(waiting: Pulse['reminders']): void {
    const next = waiting.find(({ id }) => !this.shown.has(id));
    if (!next || !this.showReminder?.(next.text)) return;
    this.shown.add(next.id);
    keepTrying(() => this.api.reminderShown(next.id)).catch(() => undefined);
  }
}
