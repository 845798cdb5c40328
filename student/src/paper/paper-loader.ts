import type { WholePaper } from '@tracker/core/contract/student';
import { hasMaths } from '@tracker/core/design/question-html';
import { MATHS_FONT_FAMILY } from '@tracker/core/design/rich-css';
import { Refused, type Api } from '../api';
import type { Copies } from '../copies';
import { freshOrKept, keepTrying, type Trying } from '../retry';
import type { Sitting } from '../saving/sitting';
import { Images } from './images';

const TEXT = 'text';

const isSealed = (error: unknown): error is Refused => error instanceof Refused && error.code === 'sealed';

interface Getting extends Trying {
  /** The paper is now in a trial. A slow server may say so after the browser's copy has been given. */
  onSealed(): void;
}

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

  /** The server is asked at every opening, since a trial may have sealed the paper since the last. */
  async get({ onSealed, ...trying }: Getting): Promise<WholePaper> {
    const kept = async (): Promise<WholePaper | undefined> =>
      this.ready ?? this.copies.part(this.sitting.attemptId, TEXT);
    const ask = (): Promise<WholePaper> => {
      const asked = this.ask();
      asked.catch((error: unknown) => isSealed(error) && onSealed());
      return asked;
    };
    const paper = await keepTrying(() => freshOrKept(ask(), kept), trying);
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
      (paper) => {
        this.asked = undefined;
        this.copies.keepPart(attemptId, TEXT, paper);
      },
      (error: unknown) => {
        this.asked = undefined;
        if (!isSealed(error)) return;
        this.ready = undefined;
        this.copies.forgetParts((id) => id === attemptId);
      },
    );
    return this.asked;
  }
}
