import type { MarkdownIt, StateInline } from 'markdown-it';

const WORD_START = /(?:^|[\s([{"'“‘—])\**$/;
const AFTER_NUMBER = /[\d)] $/;
const LOOK_BEHIND = 8;
/** The stars that open, what follows them, and the next stars. */
const ENCLOSURE = /(\*+)([^*]+)(\*+)/y;
const OPERATOR = /[+=×÷]| [-−/x] /;
const FORMULA = /^\\\(.+\\\)/;
const BOLD_AND_ITALIC = 3;

const before = (source: string, position: number): string =>
  source.slice(Math.max(0, position - LOOK_BEHIND), position);

export const startsWord = (source: string, position: number): boolean => WORD_START.test(before(source, position));

/** Words, or a number in bold. In "*4* + 27" and "(2 *3)* 4" the stars are missing digits and signs. */
function enclosesWords(source: string, position: number): boolean {
  ENCLOSURE.lastIndex = position;
  const [, opening = '', inside = '', closing = ''] = ENCLOSURE.exec(source) ?? [];
  const isLopsided = opening !== closing && Math.max(opening.length, closing.length) !== BOLD_AND_ITALIC;
  if (opening.length > BOLD_AND_ITALIC || (isLopsided && !/\s/.test(inside))) return false;
  if (opening.length === 1 && /^\d/.test(inside) && AFTER_NUMBER.test(before(source, position))) return false;
  if (/\p{L}{2}/u.test(inside) || FORMULA.test(inside)) return true;
  return !OPERATOR.test(inside) && (/\p{L}/u.test(inside) || (opening.length > 1 && /\p{N}/u.test(inside)));
}

/** `*` is emphasis only from the start of a word to the end of one, and `_` never is. */
export function emphasisAroundWords(markdown: MarkdownIt): void {
  markdown.inline.State = class extends markdown.inline.State {
    override scanDelims(start: number, canSplitWord: boolean): ReturnType<StateInline['scanDelims']> {
      const { src } = this;
      const run = super.scanDelims(start, canSplitWord);
      const endsWord = !/[\p{L}\p{N}(]/u.test(src.charAt(start + run.length));
      return {
        ...run,
        can_open: run.can_open && startsWord(src, start) && enclosesWords(src, start),
        can_close: run.can_close && endsWord,
      };
    }
  };
}
