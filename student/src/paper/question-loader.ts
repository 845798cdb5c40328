import type { StudentQuestion } from '@tracker/core/contract/student';
import type { Api } from '../api';
import type { Copies } from '../copies';
import { freshOrKept, keepTrying, type Trying } from '../retry';
import type { Sitting } from '../saving/sitting';

/** Fetches every question in turn, and keeps it, so that a dropped connection does not stop the child. */
export class QuestionLoader {
  private readonly asked = new Map<number, Promise<StudentQuestion>>();

  constructor(
    private readonly sitting: Sitting,
    private readonly api: Api,
    private readonly copies: Copies,
  ) {
    // A refusal means that the paper is over. The question on screen is asked for first.
    setTimeout(() => this.loadAhead().catch(() => undefined));
  }

  get(index: number, trying: Trying): Promise<StudentQuestion> {
    const kept = (): Promise<StudentQuestion | undefined> => this.copies.question(this.sitting.attemptId, index);
    return keepTrying(() => freshOrKept(this.ask(index), kept), trying);
  }

  private async loadAhead(): Promise<void> {
    for (let index = 1; index <= this.sitting.sheet.paper.questionCount && !this.sitting.isOver; index += 1) {
      await keepTrying(() => this.ask(index));
    }
  }

  private ask(index: number): Promise<StudentQuestion> {
    const known = this.asked.get(index);
    if (known) return known;
    const { attemptId } = this.sitting;
    const question = this.api.question(attemptId, index);
    this.asked.set(index, question);
    question.then(
      (loaded) => this.copies.keepQuestion(attemptId, index, loaded),
      () => this.asked.delete(index),
    );
    return question;
  }
}
