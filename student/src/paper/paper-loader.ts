import type { WholePaper } from '@tracker/core/contract/student';
import { hasMaths } from '@tracker/core/design/question-html';
import { MATHS_FONT_FAMILY } from '@tracker/core/design/rich-css';
import type { Api } from '../api';
import type { Copies } from '../copies';
import { freshOrKept, keepTrying, type Trying } from '../retry';
import type { Sitting } from '../saving/sitting';
import { Images } from './images';

const TEXT = 'text';

/** Fetches the whole paper and then its images, and keeps them, so that a dropped connection does not stop the child. */
export class PaperLoader {
  readonly images: Images;
  private asked: Promise<WholePaper> | undefined;
  private ready: WholePaper | undefined;

  constructor(
    private readonly sitting: Sitting,
    private readonly api: Api,
    private readonly copies: Copies,
  ) {
    this.images = new Images(sitting, api, copies);
  }

  async get(trying: Trying): Promise<WholePaper> {
    if (this.ready) return this.ready;
    const kept = (): Promise<WholePaper | undefined> => this.copies.part(this.sitting.attemptId, TEXT);
    const paper = await keepTrying(() => freshOrKept(this.ask(), kept), trying);
    return (this.ready ??= this.prepare(paper));
  }

  private prepare({ passages, questions }: WholePaper): WholePaper {
    const withHeldImages = <Part extends { html: string }>(part: Part): Part => ({
      ...part,
      html: this.images.hold(part.html),
    });
    // Now, since the connection may be gone by the time that the first formula is drawn.
    if (hasMaths(JSON.stringify([passages, questions])))
      document.fonts.load(`1em ${MATHS_FONT_FAMILY}`).catch(() => undefined);
    const held = {
      passages: passages.map(withHeldImages),
      questions: questions.map((question) => ({
        ...question,
        stemHtml: this.images.hold(question.stemHtml),
        choices: question.choices.map(withHeldImages),
      })),
    };
    void this.images.load();
    return held;
  }

  private ask(): Promise<WholePaper> {
    if (this.asked) return this.asked;
    const { attemptId } = this.sitting;
    this.asked = this.api.paper(attemptId);
    this.asked.then(
      (paper) => this.copies.keepPart(attemptId, TEXT, paper),
      () => (this.asked = undefined),
    );
    return this.asked;
  }
}
