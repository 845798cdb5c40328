export interface TermDays {
  startsOn: string;
  endsOn: string;
}

/** The term that holds `day`; in the holidays the one just ended; before every term, the first. */
export function termToOpenOn<Term extends TermDays>(ascending: readonly Term[], day: string): Term | undefined {
  return ascending.filter((term) => term.startsOn <= day).at(-1) ?? ascending[0];
}
