/** A tab or several spaces within a line, but not the two that some people type after a sentence. */
const GUTTER = /[ \t]{3,}| ?\t ?|(?<![.?!,;]) {2}/;
const SENTENCE_END = /\p{L}["'”’)*]*[.?!:]["'”’*]*$/u;
const LONGEST_CELL = 40;

const cellsOf = (line: string): string[] => line.trim().split(GUTTER);

function isProse(line: string): boolean {
  const cells = cellsOf(line);
  return cells.some(({ length }) => length > LONGEST_CELL) || (cells.length === 1 && SENTENCE_END.test(line.trim()));
}

/** A table typed with spaces, or a sum or drawing that has indents and no words. Indented words are verse. */
function isAligned(lines: readonly string[]): boolean {
  if (lines.length < 2) return false;
  if (lines.some((line) => cellsOf(line).length > 1)) return true;
  return lines.some((line) => /^\s/.test(line)) && !lines.some((line) => /\p{L}{3}|\\[([]/u.test(line));
}

/** A formula that runs on to the next line must stay in one stretch. */
function opensFormula(line: string): boolean {
  const start = Math.max(line.lastIndexOf('\\('), line.lastIndexOf('\\['));
  return start >= 0 && !/\\[)\]]/.test(line.slice(start));
}

export interface Stretch {
  lines: string[];
  /** Its characters must stay under one another, which takes a fixed-width typeface and no wrapping. */
  isColumns: boolean;
}

/** A paragraph's lines, with any columns set apart from the sentences around them. */
export function stretchesOf(paragraph: string): Stretch[] {
  const lines = paragraph.split('\n');
  if (lines.length === 1 || lines.some(opensFormula)) return [{ lines, isColumns: false }];
  const runs: { lines: string[]; isProse: boolean }[] = [];
  for (const line of lines) {
    const last = runs.at(-1);
    if (last?.isProse === isProse(line)) last.lines.push(line);
    else runs.push({ lines: [line], isProse: isProse(line) });
  }
  const stretches: Stretch[] = [];
  for (const run of runs) {
    const isColumns = !run.isProse && isAligned(run.lines);
    const last = stretches.at(-1);
    if (last && !last.isColumns && !isColumns) last.lines.push(...run.lines);
    else stretches.push({ lines: run.lines, isColumns });
  }
  return stretches;
}
