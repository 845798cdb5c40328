import type { Topic } from '../topics';

type ThreeWrong = [string, string, string];

export type Ask = [topic: Topic, ask: string, answer: string, wrong: ThreeWrong, why: string];

interface Text {
  title: string;
  text: string;
}

/** Prose or a poem, with questions that need no other text. */
export interface Passage extends Text {
  questions: Ask[];
}

export interface Pair {
  extracts: [Passage, Passage];
  /** The questions that need both. */
  comparisons: Ask[];
}

/** Its text numbers its gaps from `[[1]]`. */
export interface Cloze extends Text {
  gaps: [answer: string, wrong: ThreeWrong, why: string][];
}

/** Its text numbers its gaps from `[[1]]`. */
export interface GappedText extends Text {
  gaps: [sentence: string, why: string][];
  /** The sentence that fits no gap. */
  spare: string;
}

export interface ExtractSet {
  extracts: Record<'A' | 'B' | 'C' | 'D', string>;
  /** Each completes "Which writer …?". A shorter paper takes them from the top. */
  statements: [statement: string, extract: keyof ExtractSet['extracts'], why: string][];
}
