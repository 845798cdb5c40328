import type { Sheet } from '@tracker/core/contract/student';
import { SECOND } from '@tracker/core/rules/time';
import { isWork } from './progress';
import type { Action, Unsent } from './unsent';

const ACTIVE_EVERY = 15 * SECOND;

interface Recorder {
  readonly currentIndex: number;
  readonly isAbandoned: boolean;
  readonly clock: { now(): number };
  record(action: Action): void;
  flush(): void;
}

/**
 * Says when the child is at this page. One that is merely open says nothing: its events would come first in the
 * sequence, and the server would move to their time whatever another screen has yet to send.
 */
export class Presence {
  private othersIdleFrom = 0;
  private lastWorkAt = -Infinity;

  constructor(
    private readonly sitting: Recorder,
    /** The latest work that this page knows of was its own. */
    private isInUse: boolean,
  ) {}

  /** The paper has come into sight. That starts a stopped clock, or ends this page's own idleness, and no more. */
  arrive(questionIndex: number): void {
    if (this.isInUse || this.sitting.currentIndex === 0 || this.sitting.isAbandoned) {
      this.sitting.record({ type: 'question_view', questionIndex, isPassive: true });
    }
  }

  leave(): void {
    if (this.isInUse && this.sitting.clock.now() >= this.othersIdleFrom) this.sitting.record({ type: 'idle' });
    else this.sitting.flush();
  }

  /** Real input counts as work, but needs no event of its own while others are being sent. */
  noteInput(questionIndex: number): void {
    if (questionIndex !== this.sitting.currentIndex) this.sitting.record({ type: 'question_view', questionIndex });
    else if (performance.now() - this.lastWorkAt >= ACTIVE_EVERY) this.sitting.record({ type: 'active' });
  }

  noteOwn(action: Action): void {
    this.isInUse ||= isWork(action);
    this.lastWorkAt = isWork(action) ? performance.now() : -Infinity;
  }

  /** Returns the unsent events that still say something true, now that another screen has sent the sheet's last. */
  noteOther({ idleFrom, lastWorkAt }: Sheet, unsent: readonly Unsent[]): Unsent[] {
    this.othersIdleFrom = Date.parse(idleFrom);
    const left = unsent.filter(({ type, isPassive, at }) => !(type === 'idle' || isPassive) || at >= idleFrom);
    if (!left.some((event) => isWork(event) && event.at > lastWorkAt)) {
      this.isInUse = false;
      this.lastWorkAt = -Infinity;
    }
    return left;
  }
}
