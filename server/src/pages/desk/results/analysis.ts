import type { QuestionBody } from '@tracker/core/contract/course';
import type { Analysis, QuestionAnalysis } from '@tracker/core/contract/results';
import { counted } from '@tracker/core/rules/counted';
import { LEAST_RESULTS_TO_DOUBT } from '@tracker/core/rules/question-analysis';
import { clockText } from '@tracker/core/rules/time';
import { missing } from '../../../platform/db/find';
import type { Db } from '../../../platform/db/tables';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { analysePaper } from '../../../results/college/analyse-paper';
import { questionCards } from '../papers/question-card';
import { readAskedVersion, type AskedVersion, type Version } from '../papers/versions';
import { addPage, type View } from '../parts/layout';
import { badge, button, callout, card, emptyCard, link, points, table } from '../parts/pieces';
import { number } from '../parts/words';
import { inOwnClasses, isOffice, TUTORS_TOO, type Staff } from '../staff-access';
import { analysisUrl } from './addresses';
import { reachOf } from './reach';

const LEGEND = html`<p class="hint">
  Right answers are ticked, and a blank is wrong. Typical time is the whole college's, once five children have answered.
  A key is doubtful when, of ${LEAST_RESULTS_TO_DOUBT} children or more, the top quarter chose one other letter more
  often.
</p>`;

/** A tutor has the papers that are set for their classes. */
async function assertMaySeePaper(db: Db, staff: Staff, id: string): Promise<void> {
  if (isOffice(staff)) return;
  const set = db.selectFrom('assignments').select('id').where('paperId', '=', id).where(inOwnClasses(staff, 'classId'));
  if (!(await set.limit(1).executeTakeFirst())) throw missing('papers', id);
}

function drawPicks({ picks, blank }: QuestionAnalysis, { correctKey, alsoCorrect = [] }: QuestionBody): Content {
  const rightKeys: (string | null)[] = [correctKey, ...alsoCorrect];
  const letters = Object.entries(picks).map(([letter, count]) =>
    rightKeys.includes(letter)
      ? badge(`✓ ${letter} ${number(count)}`, 'success')
      : html`<span><b>${letter}</b> ${number(count)}</span>`,
  );
  return html`<span class="picks">${letters}${blank > 0 && html`<span>Blank ${number(blank)}</span>`}</span>`;
}

function drawCorrect({ sat, correctPercent }: QuestionAnalysis, question: QuestionBody, ofAll: number): Content {
  if (question.voided) return 'Void';
  if (question.choices.length === 0) return 'Writing';
  if (correctPercent === null) return '–';
  return `${correctPercent}%${sat < ofAll ? ` of ${number(sat)}` : ''}`;
}

function questionTable({ sat, questions }: Analysis, { text, url }: Version, staff: Staff): Content {
  const rows = questions.flatMap((figures, slot) => {
    const question = text.questions[slot];
    return question ? { ...figures, question } : [];
  });
  return table(rows, {
    Question: ({ index }) => link(`#question-${index}`, index),
    Correct: (row) => drawCorrect(row, row.question, sat),
    Picks: (row) => drawPicks(row, row.question),
    'Typical time': ({ typicalSeconds }) => (typicalSeconds === null ? '–' : clockText(typicalSeconds)),
    Key: ({ index, rivalKey, question }) =>
      html`<span class="picks">
        ${isOffice(staff) ? link(`${url}/questions/${index}`, 'Correct the key') : (question.correctKey ?? '–')}
        ${rivalKey && badge(`Doubtful: ${rivalKey}?`, 'warning')}
      </span>`,
  });
}

function doubtsNote({ questions }: Analysis, staff: Staff): Content {
  const doubts = questions.filter(({ doubtfulKey }) => doubtfulKey);
  const say = ({ index, rivalKey }: QuestionAnalysis): Content =>
    html`${link(`#question-${index}`, `Question ${index}`)}: the top quarter chose ${rivalKey} more often than the key.`;
  const lead = `${counted(doubts.length, 'doubtful key')}.${isOffice(staff) ? '' : ' The office can correct a key.'}`;
  return doubts.length > 0 && callout([html`<p>${lead}</p>`, points(doubts.map(say))], 'warning');
}

function versionsNote({ paper, shown, versions }: AskedVersion): Content {
  const others = versions
    .filter((other) => other !== shown)
    .map(({ version, isLatest }) => link(analysisUrl(paper.id, isLatest ? undefined : version), `Version ${version}`));
  const lead = html`<p>
    This is version ${shown.version}. A question counts the sittings of each version that shares its key.
  </p>`;
  return others.length > 0 && callout([lead, points(others)], 'info');
}

async function analysisView(asked: AskedVersion, analysis: Analysis, staff: Staff): Promise<View> {
  const { paper, shown } = asked;
  const where = isOffice(staff) ? '' : ' in your classes';
  const keyUrl = isOffice(staff) ? (index: number): string => `${shown.url}/questions/${index}` : undefined;
  return {
    title: paper.title,
    section: 'Results',
    lead: analysis.sat > 0 && `${counted(analysis.sat, 'first sitting')}${where}. Retakes are left out.`,
    actions: isOffice(staff) && button(shown.url, "Paper's page", 'secondary'),
    body:
      analysis.sat === 0
        ? emptyCard(`No child${where} has handed in this paper yet.`)
        : [
            versionsNote(asked),
            doubtsNote(analysis, staff),
            card(undefined, questionTable(analysis, shown, staff), LEGEND),
            await questionCards(shown.text, { keyUrl }),
          ],
  };
}

export const analysisPage: Routes = (app, { store: { db } }) => {
  for (const url of [analysisUrl(':id'), analysisUrl(':id', ':version')]) {
    addPage(
      app,
      url,
      async ({ params, staff }) => {
        await assertMaySeePaper(db, staff, params.id ?? '');
        const asked = await readAskedVersion(db, params);
        const analysis = await analysePaper(db, { ...asked.paper, version: asked.shown.version }, reachOf(staff));
        return analysisView(asked, analysis, staff);
      },
      TUTORS_TOO,
    );
  }
};
