import type { Pulse, Sheet, SheetAnswer } from '@tracker/core/contract/student';
import { backOff } from '@tracker/core/rules/back-off';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { ServerClock } from '@tracker/core/rules/server-clock';
import { iso, SECOND } from '@tracker/core/rules/time';
import { isFinal, Refused, type Api } from '../api';
import type { Shelf } from './shelf';
import { essentials, nextCall, reconcile, roomLeft, withEvents, withoutOlderDrafts } from './unsent';
import type { Action, Unsent } from './unsent';

const DRAFT_EVERY = 3 * SECOND;
const ACTIVE_EVERY = 15 * SECOND;
const LARGEST_SLIP = 20 * SECOND;

export type SaveState = 'saved' | 'saving' | 'offline' | 'offline_unkept' | 'refused' | 'full';

/** One attempt as this page knows it: the server's sheet, plus the events that have yet to reach it. */
export class Sitting extends EventTarget {
  /** Changes that the server would not take, such as those made after a submit on another screen. */
  answersRefused = 0;
  private readonly clock = new ServerClock();
  private queue: Unsent[] = [];
  /** The latest keystrokes, waiting for their turn to be sent. */
  private draft: Unsent | undefined;
  private draftTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastAt = 0;
  private lastWorkAt = -Infinity;
  private lastDraftAt = -Infinity;
  private isStale = false;
  /** The last event that a pulse has told of. */
  private heardSeq = 0;
  private isGone = false;
  private failures = 0;
  private isKept = true;
  private fault: 'offline' | 'refused' | undefined;
  private sending: Promise<void> | undefined;

  constructor(
    readonly attemptId: string,
    public sheet: Sheet,
    private readonly api: Api,
    private readonly shelf: Shelf,
  ) {
    super();
    this.queue = shelf.take();
    this.adopt(sheet);
    void this.send();
  }

  private get unsent(): Unsent[] {
    return this.draft ? [...this.queue, this.draft] : this.queue;
  }

  get answers(): SheetAnswer[] {
    return withEvents(this.sheet.answers, this.unsent);
  }

  get currentIndex(): number {
    return this.queue.findLast(({ type }) => type === 'question_view')?.questionIndex ?? this.sheet.currentIndex;
  }

  get isHandedIn(): boolean {
    return this.sheet.submitted || this.queue.some(({ type }) => type === 'submit');
  }

  /** Nothing more will be sent or asked. */
  get isOver(): boolean {
    return this.sheet.submitted || this.isGone;
  }

  get elapsedSeconds(): number {
    return secondOnClock(Date.parse(this.sheet.clockZeroAt), this.clock.now());
  }

  get saveState(): SaveState {
    if (this.unsent.length === 0) return 'saved';
    if (this.fault) return this.isKept ? this.fault : 'offline_unkept';
    return roomLeft(this.sheet) === 0 && !this.isHandedIn ? 'full' : 'saving';
  }

  /** Sends the event at once, after any draft that was waiting. */
  record(action: Action): void {
    if (this.isHandedIn) return;
    this.releaseDraft();
    this.queue.push(this.stamp(action));
    void this.send();
  }

  /** Every keystroke is kept in the browser; the server hears at most every three seconds. */
  write(questionIndex: number, writtenText: string): void {
    if (this.isHandedIn) return;
    if (this.draft?.questionIndex !== questionIndex) this.releaseDraft();
    const replaces = this.draft?.replaces;
    this.draft = { ...this.stamp({ type: 'answer', questionIndex, writtenText }), ...(this.draft && { replaces }) };
    this.draftTimer ??= setTimeout(
      () => {
        this.releaseDraft();
        void this.send();
      },
      Math.max(0, this.lastDraftAt + DRAFT_EVERY - performance.now()),
    );
    this.changed();
  }

  /** Real input counts as work, but needs no event of its own while others are being sent. */
  noteInput(): void {
    if (performance.now() - this.lastWorkAt >= ACTIVE_EVERY) this.record({ type: 'active' });
  }

  notePulse({ serverNow, clockZeroAt, lastSeq }: Pulse): void {
    this.clock.note(Date.parse(serverNow));
    this.sheet = { ...this.sheet, clockZeroAt };
    this.heardSeq = lastSeq;
    if (lastSeq > this.sheet.lastSeq || this.fault === 'offline') void this.send();
  }

  /** The server no longer knows the link or the attempt. What is unsent stays on the shelf. */
  noteGone(): void {
    this.isGone = true;
    this.fault = 'refused';
    this.changed();
  }

  /** Settles when all is sent or a try has failed; it then keeps trying by itself. */
  send(): Promise<void> {
    this.changed();
    clearTimeout(this.retryTimer);
    if (this.isOver) return Promise.resolve();
    this.sending ??= Promise.resolve().then(() => this.drain());
    return this.sending;
  }

  private stamp(action: Action): Unsent {
    const now = this.clock.now();
    // A reading of the server's clock can slip back a little, and no two events may share a time.
    this.lastAt = now <= this.lastAt && now > this.lastAt - LARGEST_SLIP ? this.lastAt + 1 : now;
    if (action.type !== 'idle') this.lastWorkAt = performance.now();
    const replaces = action.type === 'answer' ? this.answers[(action.questionIndex ?? 0) - 1]?.answeredAt : undefined;
    return { ...action, at: iso(this.lastAt), replaces };
  }

  private releaseDraft(): void {
    clearTimeout(this.draftTimer);
    this.draftTimer = undefined;
    if (!this.draft) return;
    this.queue = [...withoutOlderDrafts(this.queue, this.draft), this.draft];
    this.draft = undefined;
    this.lastDraftAt = performance.now();
  }

  private changed(): void {
    this.isKept = this.shelf.keep(this.unsent);
    this.dispatchEvent(new Event('change'));
  }

  private adopt(sheet: Sheet): void {
    this.releaseDraft();
    this.clock.note(Date.parse(sheet.serverNow));
    this.sheet = sheet;
    const knownTimes = [sheet.lastSentAt, this.queue.at(-1)?.at].map((at) => (at ? Date.parse(at) : 0));
    this.lastAt = Math.max(this.lastAt, ...knownTimes);
    this.queue = reconcile(this.queue, sheet);
    if (sheet.submitted) this.giveUp(this.queue);
  }

  private giveUp(events: Unsent[]): void {
    this.answersRefused += essentials(events).filter(({ type }) => type === 'answer').length;
    this.drop(events);
  }

  private drop(events: Unsent[]): void {
    const times = new Set(events.map(({ at }) => at));
    this.queue = this.queue.filter(({ at }) => !times.has(at));
  }

  private async deliver(events: Unsent[]): Promise<void> {
    const expected = this.sheet.lastSeq + events.length;
    const numbered = events.map((event, slot) => ({
      ...event,
      replaces: undefined,
      seq: this.sheet.lastSeq + slot + 1,
    }));
    const { lastSeq, submitted } = await this.api.sendEvents(this.attemptId, numbered);
    const currentIndex =
      events.findLast(({ type }) => type === 'question_view')?.questionIndex ?? this.sheet.currentIndex;
    const answers = withEvents(this.sheet.answers, events);
    this.sheet = { ...this.sheet, lastSeq: expected, submitted, currentIndex, answers };
    this.drop(events);
    if (lastSeq !== expected) this.isStale = true;
  }

  private async deliverOrRecover(events: Unsent[]): Promise<void> {
    try {
      await this.deliver(events);
    } catch (error) {
      const code = error instanceof Refused ? error.code : '';
      if (code === 'event_conflict' || code === 'attempt_ended') this.isStale = true;
      else if (code !== 'invalid_request' && code !== 'too_large') throw error;
      // One event that the server can never take must not hold up the rest, so it is found by halving.
      else if (events.length > 1) await this.deliverOrRecover(events.slice(0, events.length / 2));
      else this.giveUp(events);
    }
  }

  /** Learns whatever another screen has done. */
  private async catchUp(): Promise<void> {
    this.isStale = true;
    this.heardSeq = 0;
    this.adopt(await this.api.sheet(this.attemptId));
    this.isStale = false;
    this.changed();
  }

  private async drain(): Promise<void> {
    try {
      for (;;) {
        while (this.isStale || this.heardSeq > this.sheet.lastSeq) await this.catchUp();
        if (roomLeft(this.sheet) === 0) this.queue = essentials(this.queue);
        const events = nextCall(this.queue, this.sheet);
        if (events.length === 0) break;
        await this.deliverOrRecover(events);
        this.changed();
      }
      this.fault = undefined;
      this.failures = 0;
    } catch (error) {
      this.fault = error instanceof Refused ? 'refused' : 'offline';
      if (isFinal(error)) this.noteGone();
      else this.retryTimer = setTimeout(() => void this.send(), backOff((this.failures += 1)));
    }
    this.sending = undefined;
    this.changed();
  }
}
