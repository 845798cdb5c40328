import { sql } from 'kysely';
import type { Config } from '../../platform/config';
import type { Db } from '../../platform/db/tables';
import { html, type Content } from '../../platform/html/html';
import type { Routes } from '../../platform/http/routes';
import { addPage } from './parts/layout';
import { button, callout, card, tile } from './parts/pieces';
import { localOnlyCaution } from './slips/slip';
import { trialsInProgress } from './trials/list';

type Counts = Record<
  'terms' | 'classes' | 'children' | 'papers' | 'assignments' | 'slips' | 'courses' | 'linked' | 'toMark' | 'deletions',
  number
>;

interface Step {
  doneBy: keyof Counts;
  title: string;
  detail: string;
  url: string;
  action: string;
}

const STEPS: Step[] = [
  {
    doneBy: 'terms',
    title: 'Terms',
    detail: 'Start from the NSW school terms.',
    url: '/desk/terms',
    action: 'Add terms',
  },
  {
    doneBy: 'courses',
    title: 'A course',
    detail: 'Opportunity Class or selective.',
    url: '/desk/add-course',
    action: 'Add a course',
  },
  {
    doneBy: 'classes',
    title: 'Its classes',
    detail: 'Named as in your roster.',
    url: '/desk/add-class',
    action: 'Add a class',
  },
  {
    doneBy: 'children',
    title: 'The children',
    detail: 'From your roster in Excel. Surnames are not kept.',
    url: '/desk/roster',
    action: 'Upload a roster',
  },
  {
    doneBy: 'papers',
    title: 'A paper',
    detail: 'A spreadsheet with a row for each question.',
    url: '/desk/add-paper',
    action: 'Upload a paper',
  },
  {
    doneBy: 'assignments',
    title: 'Homework',
    detail: 'Children see a paper once it is set for their class.',
    url: '/desk/set-homework',
    action: 'Set homework',
  },
  {
    doneBy: 'slips',
    title: 'Slips to take home',
    detail: "The child's link to their papers, and codes for two guardians.",
    url: '/desk/slips',
    action: 'Print slips',
  },
];

function countRecords(db: Db): Promise<Counts> {
  const count = sql<number>`count(*)`.as('count');
  return db
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('terms').select(count).as('terms'),
      selectFrom('courses').select(count).as('courses'),
      selectFrom('classes').select(count).as('classes'),
      selectFrom('children').select(count).as('children'),
      selectFrom('papers').select(count).as('papers'),
      selectFrom('assignments').select(count).as('assignments'),
      selectFrom('children').select(count).where('studentTokenHash', 'is not', null).as('slips'),
      selectFrom('children').select(count).where('id', 'in', selectFrom('links').select('childId')).as('linked'),
      selectFrom('attempts').select(count).where('state', '=', 'marking').as('toMark'),
      selectFrom('deletionRequests').select(count).where('parentId', 'is not', null).as('deletions'),
    ])
    .$castTo<Counts>()
    .executeTakeFirstOrThrow();
}

function stepList(counts: Counts): Content {
  const next = STEPS.find(({ doneBy }) => counts[doneBy] === 0);
  const item = (step: Step, slot: number): Content => {
    const isDone = counts[step.doneBy] > 0;
    return html`<li aria-current="${step === next ? 'step' : 'false'}">
      ${isDone ? html`<span class="disc success" role="img" aria-label="Done">✓</span>` : html`<span class="disc neutral">${slot + 1}</span>`}
      <div>
        <strong>${step.title}</strong>
        <p>${step.detail}</p>
      </div>
      ${(isDone || step === next) && button(step.url, step.action, isDone ? 'secondary' : '')}
    </li>`;
  };
  return html`<ol class="steps">
    ${STEPS.map(item)}
  </ol>`;
}

const cautions = (config: Config): Content => [
  localOnlyCaution(config.publicUrl),
  !config.smtpUrl &&
    callout(
      "No e-mail is being sent, so parents cannot confirm their accounts. Until SMTP_URL is set, each message is left in the outbox folder inside the server's data folder.",
      'warning',
    ),
];

export const homePage: Routes = (app, { store, config, clock }) =>
  addPage(app, '/desk', async ({ staff }) => {
    const counts = await countRecords(store.db);
    const isSetUp = STEPS.every(({ doneBy }) => counts[doneBy] > 0);
    const tiles = html`<div class="tiles">
      ${tile(counts.toMark, 'awaiting marking', '/desk/marking')}
      ${tile(counts.children - counts.slips, 'without a slip', '/desk/slips')}
      ${tile(counts.children - counts.linked, 'with no parent linked', '/desk/children?parents=none')}
      ${tile(counts.deletions, 'asking for deletion', '/desk/deletions')}
    </div>`;
    return {
      title: isSetUp ? 'Your college' : 'Set up your college',
      section: 'Start',
      lead: !isSetUp && 'Seven steps, in this order. Come back to Start after each one.',
      body: [
        await trialsInProgress(store.db, staff, clock()),
        (isSetUp || counts.toMark + counts.deletions > 0) && tiles,
        card(undefined, stepList(counts)),
        cautions(config),
      ],
    };
  });
