import type { LivePaper } from '@tracker/core/contract/live';
import { invalid, type Refusal } from '../../platform/http/refusal';
import { gapsIn } from '../../platform/rich-text/markdown';
import type { PaperText } from './queries';

export interface PassageFault {
  /** The question at fault, or else the passage. */
  index?: number;
  passageId?: string;
  cause: string;
}

/** Everything that is wrong between a paper's passages, gaps and questions. */
export function passageFaults({ passages, questions }: PaperText): PassageFault[] {
  const faults: PassageFault[] = [];
  const known = new Set<string>();
  const filled = new Set<number>();
  for (const { id: passageId, textMd } of passages) {
    const refuse = (cause: string): void => void faults.push({ passageId, cause });
    if (known.has(passageId)) refuse('is given twice');
    known.add(passageId);
    if (!questions.some(({ passageIds }) => passageIds?.includes(passageId))) refuse('is named by no question');
    for (const index of gapsIn(textMd)) {
      const question = questions[index - 1];
      if (!question) refuse(`has the gap [[${index}]], but there is no question ${index}`);
      else if (filled.has(index)) refuse(`repeats the gap [[${index}]]`);
      else if (!question.passageIds?.includes(passageId))
        refuse(`has the gap [[${index}]], but question ${index} does not name it`);
      else if (question.choices.length === 0) refuse(`has the gap [[${index}]], but question ${index} has no choices`);
      filled.add(index);
    }
  }
  for (const [slot, { stemMd, passageIds = [] }] of questions.entries()) {
    const index = slot + 1;
    for (const id of passageIds.filter((each) => !known.has(each)))
      faults.push({ index, cause: `names the passage "${id}", which is not in the paper` });
    if (!stemMd && !filled.has(index))
      faults.push({ index, cause: `has no words, and its passages have no gap [[${index}]]` });
  }
  return faults;
}

export const refusalOfFault = ({ index, passageId, cause }: PassageFault): Refusal =>
  index
    ? invalid(`Question ${index} ${cause}`).about('questions')
    : invalid(`Passage "${passageId}" ${cause}`).about('passages');

/** Passages whose questions overlap, as a set of extracts does, make one section. */
export function sectionsOf({ passages, questions }: PaperText): LivePaper['sections'] {
  if (passages.length === 0) return [];
  const lastOf = (id: string): number => 1 + questions.findLastIndex(({ passageIds }) => passageIds?.includes(id));
  const runs: { ids: Set<string>; from: number; to: number }[] = [];
  for (const [slot, { passageIds = [] }] of questions.entries()) {
    const index = slot + 1;
    let run = runs.at(-1);
    if (!run || (index > run.to && run.ids.size + passageIds.length > 0))
      runs.push((run = { ids: new Set(), from: index, to: index }));
    for (const id of passageIds) run.ids.add(id);
    run.to = Math.max(run.to, index, ...passageIds.map(lastOf));
  }
  return runs.map(({ ids, from, to }) => {
    const titles = passages.flatMap(({ id, title }) => (ids.has(id) && title) || []);
    return { title: titles.join(' · ') || null, from, to };
  });
}
