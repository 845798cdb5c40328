import { escaped, replaceImages } from '@tracker/core/design/question-html';
import { backOff } from '@tracker/core/rules/back-off';
import { imagesAheadAfter } from '@tracker/core/rules/read-ahead';
import { Refused, type Api } from '../api';
import type { Copies } from '../copies';
import { pause } from '../retry';
import type { Sitting } from '../saving/sitting';

/** Of a browser's six connections, this leaves room for the pulse and the answers. */
const AT_ONCE = 3;
const LOADING = 'The picture is on its way…';
const REFUSED = 'This picture could not be opened. Please tell your teacher.';

const emptyFrames = (): HTMLImageElement[] => [
  ...document.querySelectorAll<HTMLImageElement>('img[data-address]:not([src])'),
];

/** An image needs the child's token, which a browser would not send, so each is fetched here, once. */
export class Images {
  private readonly addresses = new Set<string>();
  private readonly waiting = new Set<string>();
  /** `data:` URIs by address; null for one that the server refused. */
  private readonly loaded = new Map<string, string | null>();
  private fetchers = 0;
  /** Until then, only those on the screen are fetched. */
  private isFetchingAhead = false;

  constructor(
    private readonly sitting: Sitting,
    private readonly api: Api,
    private readonly copies: Copies,
  ) {}

  /** The same markup with an empty frame for each image, which `load` will fill. */
  hold(html: string): string {
    return replaceImages(html, ({ uri, description }) => {
      this.addresses.add(uri);
      return `<img data-address="${escaped(uri)}" data-description="${escaped(description)}" alt="${LOADING}">`;
    });
  }

  async load(): Promise<void> {
    await Promise.all([...this.addresses].map((address) => this.lookForCopy(address)));
    this.fetchMore();
    await pause(imagesAheadAfter(this.sitting.sheet.trialId !== null));
    this.isFetchingAhead = true;
    this.fetchMore();
  }

  /** Fills the frames under `root` whenever it gains some. */
  watch(root: HTMLElement, signal: AbortSignal): void {
    const observer = new MutationObserver(() => {
      this.fillFrames();
      this.fetchMore();
    });
    observer.observe(root, { childList: true, subtree: true });
    signal.addEventListener('abort', () => observer.disconnect());
  }

  private fillFrames(): void {
    for (const frame of emptyFrames()) {
      const src = this.loaded.get(frame.dataset.address ?? '');
      if (src) Object.assign(frame, { src, alt: frame.dataset.description });
      else if (src === null) frame.alt = REFUSED;
    }
  }

  private arrive(address: string, uri: string | null): void {
    this.loaded.set(address, uri);
    this.fillFrames();
  }

  private async lookForCopy(address: string): Promise<void> {
    const kept = await this.copies.part<string>(this.sitting.attemptId, address);
    if (kept) this.arrive(address, kept);
    else this.waiting.add(address);
  }

  /** Those on the screen go first. */
  private takeNext(): string | undefined {
    const inTurn = [
      ...emptyFrames().map(({ dataset }) => dataset.address ?? ''),
      ...(this.isFetchingAhead ? this.waiting : []),
    ];
    return inTurn.find((address) => this.waiting.delete(address));
  }

  private fetchMore(): void {
    for (; this.waiting.size > 0 && this.fetchers < AT_ONCE; this.fetchers += 1) {
      void this.fetchInTurn().finally(() => (this.fetchers -= 1));
    }
  }

  private async fetchInTurn(): Promise<void> {
    let failures = 0;
    for (let address; !this.sitting.isOver && (address = this.takeNext());) {
      try {
        const uri = await this.api.image(address);
        this.copies.keepPart(this.sitting.attemptId, address, uri);
        this.arrive(address, uri);
        failures = 0;
      } catch (error) {
        if (error instanceof Refused) {
          this.arrive(address, null);
          continue;
        }
        await pause(backOff((failures += 1)));
        this.waiting.add(address);
      }
    }
  }
}
