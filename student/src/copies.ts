import type { Sheet } from '@tracker/core/contract/student';
import { clear, createStore, delMany, get, keys, set, type UseStore } from 'idb-keyval';

// What a reload with no network needs. A child's sheet is kept beside their token, under it, and so leaves with it.
// Questions, whose images outgrow web storage, hold nothing of the child's, and are found only through a sheet.
// A browser may have no room for either, and the page then works as it does online.

export interface Copy {
  childId: string;
  attemptId: string;
  sheet: Sheet;
  clockOffset: number;
}

const PREFIX = 'sit.copy ';
const questions: UseStore = createStore('sit', 'questions');
const ignore = (): undefined => undefined;

const copyKeys = (storage: Storage, token = ''): string[] =>
  Object.keys(storage).filter((key) => key.startsWith(PREFIX + token));

export function forgetSheets(storage: Storage): void {
  for (const key of copyKeys(storage)) storage.removeItem(key);
}

export const forgetQuestions = (): Promise<void> => clear(questions).catch(ignore);

async function forgetQuestionsOf(isGone: (attemptId: string) => boolean): Promise<void> {
  const gone = (await keys<[string, string]>(questions)).filter(([attemptId]) => isGone(attemptId));
  await delMany(gone, questions);
}

/** One token's copies. `homes` lists the storages that hold that token now, and is empty once it is forgotten. */
export class Copies {
  constructor(
    private readonly token: string,
    private readonly homes: () => Storage[],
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
    forgetQuestionsOf(isGone).catch(ignore);
  }

  /** A paper's text, or one of its images. */
  part<Part>(attemptId: string, name: string): Promise<Part | undefined> {
    return get<Part>([attemptId, name], questions).catch(ignore);
  }

  keepPart(attemptId: string, name: string, part: unknown): void {
    const hasSheet = this.homes().some((home) => home.getItem(this.keyOf(attemptId)) !== null);
    if (hasSheet) set([attemptId, name], part, questions).catch(ignore);
  }

  private keyOf(attemptId: string): string {
    return `${PREFIX}${this.token} ${attemptId}`;
  }
}
