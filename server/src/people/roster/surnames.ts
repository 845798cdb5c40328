import type { RosterRow } from './read-roster';

/** "Sample, Wren" and "Wren SAMPLE". */
const WITH_SURNAME = /,|\p{Ll}.*\s\p{Lu}{2,}$|^\p{Lu}{2,}\s.*\p{Ll}/u;

/** The rows whose first name may hold a surname. Two words are a sign only when most rows have them: Mary Jane is one name. */
export function rowsWithSurnames(rows: readonly RosterRow[]): RosterRow[] {
  const ofSeveralWords = rows.filter(({ firstName }) => /[\s,]/.test(firstName));
  if (ofSeveralWords.length > rows.length / 2) return ofSeveralWords;
  return ofSeveralWords.filter(({ firstName }) => WITH_SURNAME.test(firstName));
}
