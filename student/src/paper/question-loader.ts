import type { StudentQuestion } from '@tracker/core/contract/student';
import type { Api } from '../api';
import { keepTrying } from '../retry';

export interface QuestionLoader {
  /** Keeps trying until the server refuses or the paper's screen closes. */
  get(index: number, onFailure: () => void): Promise<StudentQuestion>;
  /** Fetches the rest in turn, so that a dropped connection does not stop the child. */
  loadAhead(): void;
}

export function createQuestionLoader(api: Api, attemptId: string, count: number, signal: AbortSignal): QuestionLoader {
  const asked = new Map<number, Promise<StudentQuestion>>();

  function ask(index: number): Promise<StudentQuestion> {
    const question = asked.get(index) ?? api.question(attemptId, index);
    asked.set(index, question);
    question.catch(() => asked.delete(index));
    return question;
  }

  async function askInTurn(): Promise<void> {
    for (let index = 1; index <= count; index += 1) await keepTrying(() => ask(index), { signal });
  }

  return {
    get: (index, onFailure) => keepTrying(() => ask(index), { signal, onFailure }),
    loadAhead: () => void askInTurn().catch(() => undefined),
  };
}
