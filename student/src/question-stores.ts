import { clear, createStore, delMany, get, keys, set, type UseStore } from 'idb-keyval';

/** Holds each open paper's text and images. Any call may fail for want of room. */
export interface QuestionStore {
  get<Part>(attemptId: string, name: string): Promise<Part | undefined>;
  set(attemptId: string, name: string, part: unknown): Promise<void>;
  forget(isGone: (attemptId: string) => boolean): Promise<void>;
}

const questions: UseStore = createStore('sit', 'questions');

export const forgetQuestions = (): Promise<void> => clear(questions).catch(() => undefined);

/** Images outgrow web storage. */
export const inDatabase: QuestionStore = {
  get: (attemptId, name) => get([attemptId, name], questions),
  set: (attemptId, name, part) => set([attemptId, name], part, questions),
  async forget(isGone) {
    const gone = (await keys<[string, string]>(questions)).filter(([attemptId]) => isGone(attemptId));
    await delMany(gone, questions);
  },
};

const PART = 'sit.part';
/** Leaves room for the sheet in the smallest browser's 2.5 million. */
const TAB_CHARACTERS = 2_000_000;

const partKeys = (): string[] => Object.keys(sessionStorage).filter((key) => key.startsWith(`${PART} `));

/** For a college computer, since it goes when the tab is closed. An image that does not fit is fetched after a reload. */
export const inTab: QuestionStore = {
  get: async (attemptId, name) =>
    JSON.parse(sessionStorage.getItem(`${PART} ${attemptId} ${name}`) ?? 'null') ?? undefined,
  async set(attemptId, name, part) {
    const text = JSON.stringify(part);
    const used = partKeys().reduce((sum, key) => sum + (sessionStorage.getItem(key)?.length ?? 0), 0);
    if (used + text.length <= TAB_CHARACTERS) sessionStorage.setItem(`${PART} ${attemptId} ${name}`, text);
  },
  async forget(isGone) {
    for (const key of partKeys()) if (isGone(key.split(' ')[1] ?? '')) sessionStorage.removeItem(key);
  },
};
