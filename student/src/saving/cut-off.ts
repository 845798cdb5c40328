import type { Sheet } from '@tracker/core/contract/student';
import type { ServerClock } from '@tracker/core/rules/server-clock';
import { SECOND } from '@tracker/core/rules/time';
import type { Shelf } from './shelf';
import type { Unsent } from './unsent';

/** The server takes no more events. */
export const isClosed = ({ submitted, takesLateAnswers }: Sheet): boolean => submitted && !takesLateAnswers;

/** Such an event would not count, and would end the paper for any in time that another screen sends after it. */
export const isPastCutOff = ({ type, at }: Unsent, { cutOffAt }: Sheet): boolean =>
  type !== 'submit' && at > (cutOffAt ?? at);

interface Timed {
  readonly sheet: Sheet;
  readonly answers: Sheet['answers'];
  readonly clock: ServerClock;
  readonly isOver: boolean;
  flush(): void;
}

/**
 * The end of a trial paper, as this page knows it. Time up is never stored: a page that was offline may yet learn
 * of extra time, and the paper then goes on.
 */
export class CutOff {
  /** The last change that a tutor made to the child's time, and when this page heard of it. */
  change: { by: number; heardAt: number } | undefined;
  /** When this page last took an answer. Null once the hand-in is not, or no longer, this page's to make. */
  private answeredAt: string | null;
  private wasReached = false;

  constructor(
    private readonly sitting: Timed,
    private readonly shelf: Shelf,
  ) {
    this.answeredAt = shelf.ownAnswerAt();
  }

  /** Infinite outside a trial. */
  get timeLeft(): number {
    const { sheet, clock } = this.sitting;
    return sheet.cutOffAt ? Math.max(0, Date.parse(sheet.cutOffAt) - clock.now()) : Infinity;
  }

  get isReached(): boolean {
    const { handedInBy } = this.sitting.sheet;
    return Boolean(handedInBy) || this.timeLeft === 0;
  }

  /**
   * A `submit` shuts out whatever another screen has held back, so it is left to the one that took the last answer.
   * Where there is no such screen the server hands in, and goes on taking answers.
   */
  get owesSubmit(): boolean {
    const own = this.answeredAt;
    if (own === null || !this.isReached || isClosed(this.sitting.sheet)) return false;
    return this.sitting.answers.every(({ answeredAt }) => (answeredAt ?? own) <= own);
  }

  /** Looks at the clock every second, because a long timer stands still while a laptop sleeps. */
  watch(): void {
    if (this.timeLeft === Infinity || this.sitting.isOver) return;
    if (this.isReached !== this.wasReached) this.sitting.flush();
    this.wasReached = this.isReached;
    setTimeout(() => this.watch(), Math.min(SECOND, this.timeLeft || SECOND));
  }

  /** Events that this page made, or took over from a closed tab. */
  noteOwn(events: readonly Unsent[]): void {
    const last = events.findLast(({ type }) => type === 'answer');
    if (this.sitting.sheet.cutOffAt && last && last.at > (this.answeredAt ?? '')) this.setAnsweredAt(last.at);
  }

  /** Another screen has sent the sheet's last event, and the child may have moved to it. */
  noteOther({ lastWorkAt }: Sheet): void {
    const { answeredAt } = this;
    if (answeredAt && lastWorkAt > answeredAt && lastWorkAt > (this.shelf.ownLastAt() ?? '')) this.setAnsweredAt(null);
  }

  noteSubmit(): void {
    this.answeredAt = null;
  }

  /** Before the sheet takes the server's cut-off. */
  noteServer({ cutOffAt, submitted }: Pick<Sheet, 'cutOffAt' | 'submitted'>): void {
    const by = Date.parse(cutOffAt ?? '') - Date.parse(this.sitting.sheet.cutOffAt ?? '');
    if (by && !submitted) this.change = { by, heardAt: this.sitting.clock.now() };
  }

  private setAnsweredAt(at: string | null): void {
    this.answeredAt = at;
    this.shelf.keepOwnAnswerAt(at);
  }
}
