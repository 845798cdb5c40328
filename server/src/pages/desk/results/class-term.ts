import { sydneyDay } from '@tracker/core/rules/sydney';
import { termToOpenOn } from '@tracker/core/rules/terms';
import { listTerms } from '../../../catalogue/college/queries';
import { missing } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import type { Option } from '../../../platform/html/fields';
import { listClassWork, listPupils, type ClassWork, type Pupil } from '../../../results/college/class-work';
import { byFirstName } from '../children/queries';
import { inOrder } from '../parts/words';

/** No term's id can be this. */
const AFTER_THE_TERMS = '~later';

/** The two sides of a class's grid for one term. */
export interface ClassTerm {
  terms: Row<'terms'>[];
  /** The terms, and then the time after the last of them. */
  periods: Option[];
  period: Option;
  /** Latest due day first. */
  work: ClassWork[];
  pupils: Pupil[];
}

/** With no term asked for, the one that the parent's selectors open on. */
export async function readClassTerm(
  db: Db,
  classId: string,
  termId: string | undefined,
  now: number,
): Promise<ClassTerm> {
  const terms = await listTerms(db);
  const last = terms.at(-1);
  const periods = [
    ...terms.map(({ id, label }) => ({ value: id, label })),
    { value: AFTER_THE_TERMS, label: last ? `After ${last.label}` : 'All work' },
  ];
  const asked = termId || (termToOpenOn(terms, sydneyDay(now))?.id ?? AFTER_THE_TERMS);
  const slot = periods.findIndex(({ value }) => value === asked);
  const period = periods[slot];
  if (!period) throw missing('terms', asked);
  const work = (await listClassWork(db, classId, terms, slot)).sort(
    (a, b) =>
      inOrder(b.dueDate, a.dueDate) ||
      (a.trialPosition ?? 0) - (b.trialPosition ?? 0) ||
      inOrder(a.title, b.title) ||
      inOrder(a.id, b.id),
  );
  return { terms, periods, period, work, pupils: (await listPupils(db, classId, work)).sort(byFirstName) };
}
