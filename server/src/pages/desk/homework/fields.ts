import { id } from '@tracker/core/contract/common';
import { counted } from '@tracker/core/rules/counted';
import { z } from 'zod';
import { groupBy } from '../../../platform/group-by';
import { field, tickField, type Option } from '../../../platform/html/fields';
import { A_DAY, CHOOSE, type FormState } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { conflict } from '../../../platform/http/refusal';
import { inOrder, optionsOf, WORK_TYPES } from '../parts/words';
import type { Work } from './queries';

export const LIST = '/desk/homework';
export const WORDING = {
  paperId: CHOOSE,
  classId: CHOOSE,
  type: CHOOSE,
  dueDate: A_DAY,
  opensAt: A_DAY,
  closesAt: A_DAY,
};

/** A browser sends one tick as text, and several as a list. */
const ticks = z.preprocess((typed) => [...new Set([typed ?? []].flat())], z.array(id).min(1));

export const typedChoice = z.object({ classId: ticks, paperId: ticks });
export type Choice = z.infer<typeof typedChoice>;

export const choiceFields = (classes: readonly Option[], papers: readonly Option[], form: FormState): Content => [
  html`<div class="boxed columns">
    ${tickField({ name: 'classId', label: 'Classes', type: 'checkbox' }, classes, form)}
  </div>`,
  html`<div class="boxed">${tickField({ name: 'paperId', label: 'Papers', type: 'checkbox' }, papers, form)}</div>`,
];

/** For a form about work that is already set. `describe` is given all of one paper's. */
export function workChoiceFields(work: readonly Work[], form: FormState, describe: (work: Work[]) => string): Content {
  const optionsBy = (key: 'classId' | 'paperId', label: (group: Work[]) => string): Option[] =>
    [...groupBy(work, (each) => each[key])]
      .map(([value, group]) => ({ value, label: label(group) }))
      .sort((a, b) => inOrder(a.label, b.label));
  return choiceFields(
    optionsBy('classId', ([first]) => first?.className ?? ''),
    optionsBy('paperId', (group) => `${group[0]?.title} · ${describe(group)}`),
    form,
  );
}

/** Such a form starts with everything ticked, or with one class if the list was showing only that. */
export const everythingIn = (work: readonly Work[], onlyClassId: string | undefined): Choice => ({
  classId: onlyClassId ? [onlyClassId] : work.map(({ classId }) => classId),
  paperId: work.map(({ paperId }) => paperId),
});

export function chosenFrom(work: readonly Work[], choice: Choice): Work[] {
  const chosen = work.filter(
    ({ classId, paperId }) => choice.classId.includes(classId) && choice.paperId.includes(paperId),
  );
  if (chosen.length > 0) return chosen;
  throw conflict('nothing_chosen', 'None of those papers is due then for those classes. It may just have been moved.');
}

export const classCount = (work: readonly Work[]): string =>
  counted(new Set(work.map(({ classId }) => classId)).size, 'class', 'classes');

/** "3 papers for 16 classes". */
export const amountOf = (work: readonly Work[]): string =>
  `${counted(new Set(work.map(({ paperId }) => paperId)).size, 'paper')} for ${classCount(work)}`;

/** What to say once `added` is set, out of so many pieces that were asked for. */
export function setNote(added: readonly Work[], asked: number): string {
  const passedOver = asked - added.length;
  return `The work is set: ${amountOf(added)}.${passedOver > 0 ? ` ${counted(passedOver, 'piece')} of it had been set already.` : ''}`;
}

export const dueField = (label: string, form: FormState): Content =>
  field(
    {
      name: 'dueDate',
      label,
      type: 'date',
      hint: 'A weekly challenge runs from Monday to Sunday: choose any day of its week.',
    },
    form,
  );

export const whenFields = (form: FormState): Content => [
  tickField({ name: 'type', label: 'Set as', type: 'radio' }, optionsOf(WORK_TYPES), form),
  dueField('Due day', form),
  html`<div class="pair">
    ${field({ name: 'opensAt', label: 'Opening day', type: 'date', hint: 'Optional. It cannot be started earlier.' }, form)}
    ${field({ name: 'closesAt', label: 'Closing day', type: 'date', hint: 'Optional. It cannot be started later.' }, form)}
  </div>`,
];
