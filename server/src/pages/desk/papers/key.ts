import { questionBody, type QuestionBody } from '@tracker/core/contract/course';
import { listImages } from '../../../catalogue/images/queries';
import { editsOf } from '../../../catalogue/papers/edits';
import type { Db } from '../../../platform/db/tables';
import { selectField, textField, tickField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped, typedText, type Asked, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { invalid, notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { imageIdsIn } from '../../../platform/rich-text/markdown';
import { quoted } from '../../../platform/spreadsheets/faults';
import { writeAndFollowUp } from '../../../sitting/attempts/follow-ups';
import { recordCorrections, saveKey } from '../../../sitting/attempts/save-paper';
import { addForm, formCard } from '../parts/form';
import { callout, link, points } from '../parts/pieces';
import { assertFresh, seenValues } from '../parts/stale';
import { keyFacts } from './facts';
import { questionCards } from './question-card';
import { attemptsAt, reachedBy, readAskedVersion, type AskedVersion, type Version } from './versions';

interface AskedQuestion extends AskedVersion {
  params: Asked['params'];
  index: number;
  question: QuestionBody;
  reached: Version[];
}

const VOID = [{ value: 'yes', label: 'Leave this question out of the score and the maximum' }];

async function readAskedQuestion(db: Db, params: Asked['params']): Promise<AskedQuestion> {
  const asked = await readAskedVersion(db, params);
  const index = Number(params.index);
  const question = asked.shown.text.questions[index - 1];
  if (!question) throw notFound('such question');
  return { ...asked, params, index, question, reached: reachedBy(asked.shown, index - 1, asked.versions) };
}

/** Whom a correction reaches, and the way to the same question in each other version. */
function reachOf({ shown, versions, index, reached }: AskedQuestion): Content {
  const others = versions
    .filter((version) => version !== shown)
    .map((other) => {
      const isReworded = editsOf(other.text, shown.text)[index - 1] !== 'none';
      const fate =
        other.lines[index - 1] === shown.lines[index - 1]
          ? `takes this key too${isReworded ? ', though its words differ' : ''}`
          : 'has a key of its own, which this does not change';
      return html`${link(`${other.url}/questions/${index}`, `Version ${other.version}`)} (${attemptsAt([other])})
      ${fate}.`;
    });
  const lead =
    reached.length > 0 &&
    html`<p>
      This reaches ${attemptsAt(reached)}. Finished ones are marked again, and reports and leaderboards follow. Parents
      get no new notice.
    </p>`;
  return (lead || others.length > 0) && callout([lead, points(others)], 'info');
}

function keyFields({ choices }: QuestionBody, form: FormState): Content {
  const letters = choices.map(({ key }) => ({ value: key, label: key }));
  return [
    letters.length > 0 && [
      html`<div class="short">${selectField({ name: 'correctKey', label: 'Answer' }, letters, form)}</div>`,
      html`<div class="letters">
        ${tickField({ name: 'alsoCorrect', label: 'Also right', type: 'checkbox', hint: 'Each of these earns the marks too.' }, letters, form)}
      </div>`,
    ],
    tickField({ name: 'voided', label: 'Void', type: 'checkbox' }, VOID, form),
    textField({ name: 'explanationMd', label: 'Explanation' }, form),
  ];
}

const parseKey = (question: QuestionBody, { correctKey, alsoCorrect, voided, explanationMd }: Typed): QuestionBody =>
  parseTyped(
    questionBody,
    {
      ...question,
      ...(question.choices.length > 0 && { correctKey, alsoCorrect: [alsoCorrect ?? []].flat() }),
      voided: Boolean(voided),
      explanationMd: typedText(explanationMd),
    },
    { correctKey: CHOOSE },
  );

/** One that a platform has named, and is yet to send, does not hold up a correction. */
async function assertNewImagesExist(db: Db, before: string, after: string): Promise<void> {
  const named = imageIdsIn(after);
  const known = new Set([...imageIdsIn(before), ...(await listImages(db, named)).map(({ id }) => id)]);
  const missing = named.find((id) => !known.has(id));
  if (missing === undefined) return;
  throw invalid(`There is no image ${quoted(missing)}. To add one, upload it with the sheet under Edit.`).about(
    'explanationMd',
  );
}

export const keyPage: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/papers/:id/questions/:index', '/desk/papers/:id/versions/:version/questions/:index'],
    async load({ params }) {
      const asked = await readAskedQuestion(store.db, params);
      return { ...asked, cards: await questionCards(asked.shown.text, { only: asked.index }) };
    },
    values: ({ question, index, shown }) => ({
      ...question,
      voided: question.voided && 'yes',
      ...seenValues(keyFacts(question, index, shown.text)),
    }),
    draw(asked, form) {
      const { paper, shown, versions, index, question, reached } = asked;
      return {
        title: 'Correct the key',
        section: 'Papers',
        lead: `${paper.title}${versions.length > 1 ? ` · version ${shown.version}` : ''}`,
        body: [
          asked.cards,
          formCard(
            form,
            { submit: reached.length > 0 ? 'Save and mark again' : 'Save', cancel: `${shown.url}#question-${index}` },
            reachOf(asked),
            keyFields(question, form),
          ),
        ],
      };
    },
    submit: ({ params }, typed, { request }) =>
      writeAndFollowUp(store, async (write) => {
        const { shown, index, question, reached } = await readAskedQuestion(write.db, params);
        const now = keyFacts(question, index, shown.text);
        const corrected = parseKey(question, typed);
        assertFresh(typed, now, keyFacts(corrected, index, shown.text));
        await assertNewImagesExist(write.db, question.explanationMd, corrected.explanationMd);
        await recordCorrections(write, request.staff, await saveKey(write, shown, index, corrected));
        return {
          to: shown.url,
          note: `Question ${index} is saved${reached.length > 0 ? ', and the marks follow it' : ''}.`,
        };
      }),
  });
