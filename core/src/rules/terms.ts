import { addDays, mondayOf } from './days';

export interface TermDays {
  startsOn: string;
  endsOn: string;
}

/** The term that holds `day`; in the holidays the one just ended; before every term, the first. */
export function termToOpenOn<Term extends TermDays>(ascending: readonly Term[], day: string): Term | undefined {
  return ascending.filter((term) => term.startsOn <= day).at(-1) ?? ascending[0];
}

/** The first day of each of a term's weeks: its own first day, then every Monday. */
export function termWeekStarts({ startsOn, endsOn }: TermDays): string[] {
  const starts: string[] = [];
  for (let day = startsOn; day <= endsOn; day = addDays(mondayOf(day), 7)) starts.push(day);
  return starts;
}
