import type { StateBlock } from 'markdown-it';

interface Rules<Rule> {
  __rules__: { name: string; fn: Rule; alt: string[] }[];
  at(name: string, rule: Rule, options: { alt: string[] }): void;
}

/** Replaces one of markdown-it's own rules with one made from it. */
export function wrapRule<Rule>(ruler: Rules<Rule>, name: string, wrap: (rule: Rule) => Rule): void {
  const { fn, alt } = ruler.__rules__.find((rule) => rule.name === name)!;
  ruler.at(name, wrap(fn), { alt });
}

/** A line's text, without its indent. */
export const blockLine = (state: StateBlock, line: number): string =>
  state.src.slice((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0), state.eMarks[line]);
