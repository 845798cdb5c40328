import type { WorkReply } from '@tracker/core/contract/student';
import { ServerClock } from '@tracker/core/rules/server-clock';
import { isMissing, type Api } from './api';
import type { Copies } from './copies';
import { endingOf, voided, type Ending } from './endings';
import { PaperLoader } from './paper/paper-loader';
import { freshOrKept, retryNow } from './retry';
import { Heartbeat } from './saving/heartbeat';
import { discard, holdsAnswers, listShelved, openShelf } from './saving/shelf';
import { Sitting } from './saving/sitting';
import type { Seat } from './seat';
import { withTrial } from './work/with-trial';

export interface OpenPaper {
  sitting: Sitting;
  heartbeat: Heartbeat;
  loader: PaperLoader;
}

/** One child's papers on this page. They outlast their screens, so that they go on sending. */
export class Papers {
  readonly clock = new ServerClock();
  private readonly sittings = new Map<string, Sitting>();
  private readonly opened = new Map<string, OpenPaper>();
  private childId: string | undefined;
  private untold: Ending | undefined;
  private listed: WorkReply | undefined;

  constructor(
    private readonly api: Api,
    private readonly copies: Copies,
    private readonly seat: Seat | null,
  ) {
    this.childId = seat?.childId;
  }

  get hasUnsentAnswers(): boolean {
    return [...this.sittings.values()].some(({ hasUnsentAnswers }) => hasUnsentAnswers);
  }

  get isSending(): boolean {
    const isBusy = ({ isOver, saveState, cutOff }: Sitting): boolean =>
      !isOver && (saveState !== 'saved' || cutOff.owesSubmit);
    return [...this.sittings.values()].some(isBusy) || (this.seat !== null && holdsAnswers(this.seat));
  }

  get hasEnding(): boolean {
    return this.untold !== undefined;
  }

  /** How a trial paper last ended, once. */
  takeEnding(): Ending | undefined {
    const ending = this.untold;
    this.untold = undefined;
    return ending;
  }

  /** Those that can be carried on with no network. */
  get loaded(): { attemptId: string; title: string }[] {
    const known = [...this.copies.list(), ...this.sittings.values()];
    return [...new Map(known.map(({ attemptId, sheet }) => [attemptId, sheet]))]
      .filter(([, { submitted }]) => !submitted)
      .map(([attemptId, { paper }]) => ({ attemptId, title: paper.title }));
  }

  async listWork(): Promise<WorkReply> {
    // What a closed tab left unsent goes first, so that a paper submitted offline is not listed as unfinished.
    const shelved = new Set(listShelved(await this.owner(), this.seat?.trialId).map(({ attemptId }) => attemptId));
    await Promise.allSettled([...shelved].map(async (attemptId) => (await this.sitting(attemptId)).send()));
    const { listed } = this;
    const trialId = this.untold?.trialId;
    return (this.listed = await (listed && trialId ? this.fetchTrialInto(listed, trialId) : this.fetchWork()));
  }

  /** Gives the attempt's id. */
  async start(assignmentId: string): Promise<string> {
    const { attemptId, sheet } = await this.api.start(assignmentId);
    this.begin(await this.owner(), attemptId, { sheet });
    return attemptId;
  }

  async open(attemptId: string): Promise<OpenPaper> {
    const sitting = await this.sitting(attemptId);
    const paper = this.opened.get(attemptId) ?? {
      sitting,
      heartbeat: new Heartbeat(sitting, this.api),
      loader: new PaperLoader(sitting, this.api, this.copies),
    };
    this.opened.set(attemptId, paper);
    return paper;
  }

  noteNetworkBack(): void {
    retryNow();
    for (const sitting of this.sittings.values()) void sitting.send();
    for (const { heartbeat } of this.opened.values()) heartbeat.callNow();
  }

  private async fetchWork(): Promise<WorkReply> {
    const reply = await this.api.work();
    this.childId = reply.child.id;
    this.clock.note(Date.parse(reply.serverNow));
    // Also clears the questions that another child's closed tab left.
    this.copies.forget((id) => !this.sittings.has(id) && !reply.work.some(({ attemptId }) => attemptId === id));
    return reply;
  }

  /** A whole room ends a trial's paper together, and needs only the way to the next. */
  private async fetchTrialInto(listed: WorkReply, trialId: string): Promise<WorkReply> {
    const reply = await this.api.work(trialId);
    this.clock.note(Date.parse(reply.serverNow));
    return withTrial(listed, trialId, reply);
  }

  private async owner(): Promise<string> {
    return (this.childId ??= this.copies.list()[0]?.childId) ?? (await this.fetchWork()).child.id;
  }

  private async sitting(attemptId: string): Promise<Sitting> {
    const known = this.sittings.get(attemptId);
    if (known) return known;
    const childId = await this.owner();
    const start = await freshOrKept(
      this.api.sheet(attemptId).then((sheet) => ({ sheet })),
      () => this.copies.list().find((copy) => copy.attemptId === attemptId),
    ).catch((error: unknown) => {
      if (isMissing(error)) this.forgetVoided(childId, attemptId);
      throw error;
    });
    return this.begin(childId, attemptId, start);
  }

  private begin(childId: string, attemptId: string, start: ConstructorParameters<typeof Sitting>[1]): Sitting {
    const known = this.sittings.get(attemptId);
    if (known) return known;
    const sitting = new Sitting(attemptId, start, this.api, openShelf(childId, attemptId, start.sheet.trialId));
    this.keepCopied(childId, sitting);
    if (sitting.sheet.trialId) this.noteEnd(sitting);
    this.sittings.set(attemptId, sitting);
    return sitting;
  }

  /** A trial paper that this browser knows, and the server does not. */
  private forgetVoided(childId: string, attemptId: string): void {
    const shelved = listShelved(childId, this.seat?.trialId).filter((each) => each.attemptId === attemptId);
    const copy = this.copies.list().find((each) => each.attemptId === attemptId);
    const trialId = copy?.sheet.trialId ?? shelved[0]?.trialId;
    if (!trialId) return;
    discard(shelved);
    this.copies.forget((id) => id === attemptId);
    this.untold = voided({ attemptId, trialId });
  }

  private noteEnd(sitting: Sitting): void {
    const check = (): void => {
      if (!sitting.isOver) return;
      sitting.removeEventListener('change', check);
      this.untold = endingOf(sitting);
      retryNow();
    };
    sitting.addEventListener('change', check);
    check();
  }

  private keepCopied(childId: string, sitting: Sitting): void {
    const { attemptId } = sitting;
    let copied: Sitting['sheet'] | undefined;
    const copy = (): void => {
      const { sheet, clock, isOver } = sitting;
      if (isOver) this.copies.forget((id) => id === attemptId);
      else if (sheet !== copied) this.copies.keep({ childId, attemptId, sheet, clockOffset: clock.offset });
      copied = sheet;
    };
    sitting.addEventListener('change', copy);
    copy();
  }
}
