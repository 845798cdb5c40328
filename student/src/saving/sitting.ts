import type { Pulse, Sheet, SheetAnswer } from '@tracker/core/contract/student';
import { backOff } from '@tracker/core/rules/back-off';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { ServerClock } from '@tracker/core/rules/server-clock';
import { iso, SECOND } from '@tracker/core/rules/time';
import { isFinal, isMissing, Refused, type Api } from '../api';
import { CutOff, isClosed } from './cut-off';
import { Presence } from './presence';
import { abandons, afterWork, workTimes } from './progress';
import { reconcile, type OtherVersion } from './reconcile';
import type { Shelf } from './shelf';
import {
  answerTo,
  essentials,
  indexAfter,
  nextCall,
  roomLeft,
  toBody,
  withBases,
  withEvents,
  withoutOlderDrafts,
} from './unsent';
import type { Action, Unsent } from './unsent';

const DRAFT_EVERY = 3 * SECOND;
const LARGEST_SLIP = 20 * SECOND;

export type SaveState = 'saved' | 'saving' | 'offline' | 'offline_unkept' | 'refused' | 'full';

/** One attempt as this page knows it: the server's sheet, plus the events that have yet to reach it. */
export class Sitting extends EventTarget {
  /** Changes that the server would not take, such as those made after a submit on another screen. */
  answersRefused = 0;
  /** The server no longer has the attempt. In a trial, a tutor has voided it. */
  isRemoved = false;
  sheet: Sheet;
  otherVersions: OtherVersion[];
  readonly clock = new ServerClock();
  readonly presence: Presence;
  readonly cutOff: CutOff;
  private queue: Unsent[] = [];
  /** The latest keystrokes, waiting for their turn to be sent. */
  private draft: Unsent | undefined;
  private draftTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastAt = 0;
  private lastDraftAt = -Infinity;
  private isStale = false;
  /** The last event that a pulse has told of. */
  private heardSeq = 0;
  /** A pulse has told of a hand-in, or of a new cut-off. */
  private hasHeardOfEnd = false;
  private isGone = false;
  private failures = 0;
  private isKept = true;
  private fault: 'offline' | 'refused' | undefined;
  private sending: Promise<void> | undefined;

  /** With `clockOffset`, the sheet is the browser's copy, and nothing is sent until the server's has been read. */
  constructor(
    readonly attemptId: string,
    { sheet, clockOffset }: { sheet: Sheet; clockOffset?: number },
    private readonly api: Api,
    private readonly shelf: Shelf,
  ) {
    super();
    this.presence = new Presence(this, shelf.ownLastAt() !== null);
    this.queue = shelf.take();
    this.otherVersions = shelf.versions();
    this.sheet = sheet;
    this.cutOff = new CutOff(this, shelf);
    this.cutOff.noteOwn(this.queue);
    this.clock.offset = clockOffset ?? 0;
    this.isStale = clockOffset !== undefined;
    if (!this.isStale) this.adopt(sheet, 0);
    void this.send();
    this.cutOff.watch();
  }

  private get unsent(): Unsent[] {
    return this.draft ? [...this.queue, this.draft] : this.queue;
  }

  get answers(): SheetAnswer[] {
    return withEvents(this.sheet.answers, this.unsent);
  }

  get currentIndex(): number {
    return indexAfter(this.unsent, this.sheet);
  }

  get hasUnsentAnswers(): boolean {
    return this.unsent.some(({ type }) => type === 'answer');
  }

  /** Nothing more is recorded. */
  get isHandedIn(): boolean {
    return (
      this.sheet.submitted ||
      this.isRemoved ||
      this.cutOff.isReached ||
      this.queue.some(({ type }) => type === 'submit')
    );
  }

  /** Nothing more will be sent or asked. */
  get isOver(): boolean {
    if (this.isGone || isClosed(this.sheet)) return true;
    return this.sheet.submitted && !this.isStale && this.unsent.length === 0 && !this.cutOff.owesSubmit;
  }

  get isAbandoned(): boolean {
    const { lastWorkAt } = afterWork(this.sheet, workTimes(this.unsent));
    return abandons(this.clock.now() - Date.parse(lastWorkAt), this.sheet);
  }

  get elapsedSeconds(): number {
    const now = this.clock.now();
    const { clockZeroAt } = afterWork(this.sheet, [...workTimes(this.unsent), iso(now)]);
    return secondOnClock(Date.parse(clockZeroAt), now);
  }

  /** Negative past the allowed time, which only a trial enforces. */
  get secondsLeft(): number {
    const { cutOffAt, paper } = this.sheet;
    return cutOffAt ? Math.ceil(this.cutOff.timeLeft / SECOND) : paper.allowedSeconds - this.elapsedSeconds;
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
    const wait = Math.max(0, this.lastDraftAt + DRAFT_EVERY - performance.now());
    this.draftTimer ??= setTimeout(() => this.flush(), wait);
    this.changed();
  }

  /** Ends an offer of other writing, which replaces what stands if the child chose it. */
  settle(version: OtherVersion, isChosen: boolean): void {
    if (isChosen) this.write(version.questionIndex, version.text);
    this.otherVersions = this.otherVersions.filter((each) => each !== version);
    this.shelf.dropVersion(version);
    this.changed();
  }

  notePulse({ serverNow, clockZeroAt, lastWorkAt, lastSeq, cutOffAt, handedInBy, submitted }: Pulse): void {
    this.clock.note(Date.parse(serverNow));
    if (lastSeq === this.sheet.lastSeq) this.sheet = { ...this.sheet, serverNow, clockZeroAt, lastWorkAt };
    this.heardSeq = lastSeq;
    if (cutOffAt && !this.sheet.submitted && (submitted || cutOffAt !== this.sheet.cutOffAt)) {
      this.cutOff.noteServer({ cutOffAt, submitted });
      this.sheet = { ...this.sheet, cutOffAt, handedInBy };
      this.hasHeardOfEnd = true;
    }
    if (this.isBehind || this.fault === 'offline') void this.send();
    else this.changed();
  }

  /** The server no longer knows the link or the attempt. What is unsent stays on the shelf, unless it was voided. */
  noteGone(cause?: unknown): void {
    this.isGone = true;
    this.isRemoved ||= isMissing(cause);
    this.fault = 'refused';
    if (this.isRemoved && this.sheet.trialId) {
      this.releaseDraft();
      this.queue = [];
      for (const version of this.otherVersions.splice(0)) this.shelf.dropVersion(version);
    }
    this.changed();
  }

  /** Sends a waiting draft without waiting for its turn. */
  flush(): void {
    this.releaseDraft();
    void this.send();
  }

  /** Settles when all is sent or a try has failed; it then keeps trying by itself. */
  send(): Promise<void> {
    this.changed();
    clearTimeout(this.retryTimer);
    if (this.isOver) return Promise.resolve();
    this.sending ??= Promise.resolve().then(() => this.drain());
    return this.sending;
  }

  private get isBehind(): boolean {
    return this.hasHeardOfEnd || this.heardSeq > this.sheet.lastSeq;
  }

  private stamp(action: Action): Unsent {
    const now = this.clock.now();
    const knownTimes = [this.sheet.lastSentAt, this.queue.at(-1)?.at].map((at) => (at ? Date.parse(at) : 0));
    const last = Math.max(this.lastAt, ...knownTimes);
    // A reading of the server's clock can slip back a little, and no two events may share a time.
    this.lastAt = now <= last && now > last - LARGEST_SLIP ? last + 1 : now;
    this.presence.noteOwn(action);
    this.shelf.keepOwnLastAt(iso(this.lastAt));
    const replaces = action.type === 'answer' ? answerTo(action, this.answers)?.answeredAt : undefined;
    const event = { ...action, at: iso(this.lastAt), replaces };
    this.cutOff.noteOwn([event]);
    return event;
  }

  private releaseDraft(): void {
    clearTimeout(this.draftTimer);
    this.draftTimer = undefined;
    if (!this.draft) return;
    this.queue = [...withoutOlderDrafts(this.queue, this.draft, this.sheet), this.draft];
    this.draft = undefined;
    this.lastDraftAt = performance.now();
  }

  private changed(): void {
    // The screen that follows a hand-in shows them one last time.
    if (this.sheet.submitted) for (const version of this.otherVersions) this.shelf.dropVersion(version);
    this.isKept = this.shelf.keep(withBases(this.unsent, this.sheet));
    this.dispatchEvent(new Event('change'));
  }

  private adopt(sheet: Sheet, knownSeq: number): void {
    this.clock.note(Date.parse(sheet.serverNow));
    const ownTimes = [this.shelf.ownLastAt(), ...this.queue.map(({ at }) => at)];
    const isFromElsewhere = sheet.lastSeq > knownSeq && !ownTimes.includes(sheet.lastSentAt);
    const { events, tooLate, otherVersions } = reconcile(this.queue, sheet);
    this.cutOff.noteServer(sheet);
    if (isFromElsewhere) this.cutOff.noteOther(sheet);
    this.sheet = sheet;
    this.queue = isFromElsewhere ? this.presence.noteOther(sheet, events) : events;
    this.otherVersions.push(...otherVersions);
    for (const version of otherVersions) this.shelf.keepVersion(version);
    this.answersRefused += tooLate.length;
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
    const numbered = events.map((event, slot) => toBody(event, this.sheet.lastSeq + slot + 1));
    const { lastSeq, submitted, takesLateAnswers } = await this.api.sendEvents(this.attemptId, numbered);
    if (takesLateAnswers && !this.sheet.submitted) this.isStale = true;
    this.sheet = {
      ...afterWork(this.sheet, workTimes(events)),
      lastSeq: expected,
      submitted,
      takesLateAnswers,
      currentIndex: indexAfter(events, this.sheet),
      answers: withEvents(this.sheet.answers, events),
    };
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
    this.hasHeardOfEnd = false;
    const sheet = await this.api.sheet(this.attemptId);
    this.releaseDraft();
    this.queue = withBases(this.queue, this.sheet);
    this.adopt(sheet, this.sheet.lastSeq);
    this.isStale = false;
    this.changed();
  }

  /** Only once the server agrees that time is up, and after whatever this browser's other tabs hold. */
  private async submitAtCutOff(): Promise<void> {
    const shelved = this.shelf.take().filter(({ at }) => !this.queue.some((own) => own.at === at));
    this.queue.push(...shelved);
    this.cutOff.noteOwn(shelved);
    this.changed();
    await this.catchUp();
    if (!this.cutOff.owesSubmit) return;
    this.queue.push(this.stamp({ type: 'submit' }));
    this.cutOff.noteSubmit();
  }

  private async drain(): Promise<void> {
    try {
      for (;;) {
        while (this.isStale || this.isBehind) await this.catchUp();
        if (roomLeft(this.sheet) === 0) this.queue = essentials(this.queue);
        const events = nextCall(this.queue, this.sheet);
        if (events.length > 0) await this.deliverOrRecover(events);
        else if (this.cutOff.owesSubmit) await this.submitAtCutOff();
        else break;
        this.changed();
      }
      this.fault = undefined;
      this.failures = 0;
    } catch (error) {
      this.fault = error instanceof Refused ? 'refused' : 'offline';
      // A tutor may end the paper while this page is away, and what came after must not be sent.
      if (this.sheet.cutOffAt) this.isStale = true;
      if (isFinal(error)) this.noteGone(error);
      else this.retryTimer = setTimeout(() => void this.send(), backOff((this.failures += 1)));
    }
    this.sending = undefined;
    this.changed();
  }
}
