import type { Sheet } from '@tracker/core/contract/student';
import type { QuestionStore } from './question-stores';

// What a reload with no network needs. A child's sheet is kept beside their token, under it, and so leaves with it.
// Questions hold nothing of the child's, and are found only through a sheet.
// A browser may have no room for either, and the page then works as it does online.

export interface Copy {
  childId: string;
  attemptId: string;
  sheet: Sheet;
  clockOffset: number;
}

const PREFIX = 'sit.copy ';
const ignore = (): undefined => undefined;

const copyKeys = (storage: Storage, token = ''): string[] =>
  Object.keys(storage).filter((key) => key.startsWith(PREFIX + token));

export function forgetSheets(storage: Storage): void {
  for (const key of copyKeys(storage)) storage.removeItem(key);
}

/** One token's copies. `homes` lists the storages that hold that token now, and is empty once it is forgotten. */
export class Copies {
  constructor(
    private readonly token: string,
    private readonly homes: () => Storage[],
    private readonly questions: QuestionStore,
  ) {}

  list(): Copy[] {
    const stored = this.homes().flatMap((home) => copyKeys(home, `${this.token} `).map((key) => home.getItem(key)));
    const copies = stored.map((text): Copy => JSON.parse(text ?? '')).sort((a, b) => a.sheet.lastSeq - b.sheet.lastSeq);
    return [...new Map(copies.map((copy) => [copy.attemptId, copy])).values()];
  }

  keep(copy: Copy): void {
    try {
      for (const home of this.homes()) home.setItem(this.keyOf(copy.attemptId), JSON.stringify(copy));
    } catch {
      // The last copy stays, and is brought up to date before anything is sent.
    }
  }

  forget(isGone: (attemptId: string) => boolean): void {
    for (const { attemptId } of this.list().filter((copy) => isGone(copy.attemptId))) {
      for (const home of this.homes()) home.removeItem(this.keyOf(attemptId));
    }
    this.forgetParts(isGone);
  }

  forgetParts(isGone: (attemptId: string) => boolean): void {
    this.questions.forget(isGone).catch(ignore);
  }

  /** A paper's text, or one of its images. */
  part<Part>(attemptId: string, name: string): Promise<Part | undefined> {
    return this.questions.get<Part>(attemptId, name).catch(ignore);
  }

  keepPart(attemptId: string, name: string, part: unknown): void {
    const hasSheet = this.homes().some((home) => home.getItem(this.keyOf(attemptId)) !== null);
    if (hasSheet) this.questions.set(attemptId, name, part).catch(ignore);
  }

  private keyOf(attemptId: string): string {
    return `${PREFIX}${this.token} ${attemptId}`;
  }
}
