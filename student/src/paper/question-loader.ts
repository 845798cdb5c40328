import type { StudentQuestion } from '@tracker/core/contract/student';
import type { Api } from '../api';

export interface QuestionLoader {
  get(index: number): Promise<StudentQuestion>;
  /** Fetches the rest in turn, so that a dropped connection does not stop the child. */
  loadAhead(): Promise<void>;
}

export function createQuestionLoader(api: Api, attemptId: string, count: number, signal: AbortSignal): QuestionLoader {
  const asked = new Map<number, Promise<StudentQuestion>>();

  function get(index: number): Promise<StudentQuestion> {
    const question = asked.get(index) ?? api.question(attemptId, index);
    asked.set(index, question);
    question.catch(() => asked.delete(index));
    return question;
  }

  return {
    get,
    async loadAhead() {
      for (let index = 1; index <= count && !signal.aborted; index += 1) await get(index);
    },
  };
}
