import { questionBody } from '@tracker/core/contract/course';
import { counted } from '@tracker/core/rules/counted';
import { selectField, textField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped, typedText } from '../../../platform/html/form';
import { notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { savePaper } from '../../../sitting/attempts/save-paper';
import { addForm, formCard } from '../parts/form';
import { callout } from '../parts/pieces';
import { countAttempts, readPaper } from './queries';
import { questionCards } from './question-card';

export const remarkingCaution = (attempts: number): string =>
  `This paper has ${counted(attempts, 'attempt')}. Finished ones are marked again, and reports and leaderboards follow. Parents get no new notice.`;

export const keyPage: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/papers/:id/questions/:index'],
    async load({ params: { id = '', index } }) {
      const { title, passages = [], questions } = await readPaper(store.db, id);
      const slot = Number(index) - 1;
      const question = questions[slot];
      if (!question?.correctKey) throw notFound('such multiple-choice question');
      const text = { passages, questions };
      return { id, title, text, slot, question, attempts: await countAttempts(store.db, 'paperId', id) };
    },
    values: ({ question }) => question,
    draw: ({ id, title, text, slot, question, attempts }, form) => ({
      title: 'Correct the key',
      section: 'Papers',
      lead: title,
      body: [
        questionCards(text, { only: slot + 1 }),
        formCard(
          form,
          { submit: attempts > 0 ? 'Save and mark again' : 'Save', cancel: `/desk/papers/${id}#question-${slot + 1}` },
          attempts > 0 && callout(remarkingCaution(attempts), 'info'),
          selectField(
            { name: 'correctKey', label: 'Answer' },
            question.choices.map(({ key }) => ({ value: key, label: key })),
            form,
          ),
          textField({ name: 'explanationMd', label: 'Explanation' }, form),
        ),
      ],
    }),
    async submit({ id, slot, attempts }, { correctKey, explanationMd }) {
      await store.write(async (write) => {
        const paper = await readPaper(write.db, id);
        const typed = { ...paper.questions[slot], correctKey, explanationMd: typedText(explanationMd) };
        const corrected = parseTyped(questionBody, typed, { correctKey: CHOOSE });
        await savePaper(write, id, { ...paper, questions: paper.questions.with(slot, corrected) });
      });
      return {
        to: `/desk/papers/${id}`,
        note: `Question ${slot + 1} is saved${attempts > 0 ? ', and the marks follow it' : ''}.`,
      };
    },
  });
