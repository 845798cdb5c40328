import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { findById } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import { parseTyped } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { writeAndFollowUp } from '../../../sitting/attempts/follow-ups';
import { savePaper } from '../../../sitting/attempts/save-paper';
import { boardResults } from '../college/consequences';
import { assertNameFree } from '../college/names';
import { listCourses } from '../college/queries';
import { allWork, WORK_COLUMNS, type Work } from '../homework/queries';
import { assertOnlyChallenge } from '../homework/set-work';
import { acceptanceField, assertAccepted, type Consequences } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { inOrder } from '../parts/words';
import { DETAILS_WORDING, paperPlacing, placingFields, type Placing } from './details-form';
import { listPapers, readPaper } from './queries';

const LIST = new Intl.ListFormat('en-AU');

const classesOf = (work: readonly Work[]): string =>
  LIST.format([...new Set(work.map(({ className }) => className))].sort(inOrder));

async function consequencesOf(db: Db, paper: Row<'papers'>, placing: Placing, work: Work[]): Promise<Consequences> {
  const { count } = await boardResults(db).where('paperId', '=', paper.id).executeTakeFirstOrThrow();
  const results = `Its ${counted(count, 'result')}`;
  const [from, to] = [await findById(db, 'courses', paper.courseId), await findById(db, 'courses', placing.courseId)];
  const [wasChallenge, isChallenge] = [paper.kind === 'challenge', placing.kind === 'challenge'];
  const ofResults = [
    from.id !== to.id &&
      `${results} would leave the leaderboards of ${from.name}, past terms too, and count only in ${to.name}.`,
    paper.subject !== placing.subject &&
      `${results} would move from ${SUBJECT_NAMES[paper.subject]} to ${SUBJECT_NAMES[placing.subject]}, in Progress and on the subjects' leaderboards.`,
  ];
  const ofWork = [
    from.id !== to.id && `It would stay set for ${classesOf(work)}, and count only for classes of ${to.name}.`,
    isChallenge &&
      !wasChallenge &&
      `It would become a weekly challenge for ${classesOf(work)}: due on the Sunday of its week, and open only in that week unless it has days of its own.`,
    wasChallenge &&
      !isChallenge &&
      `It would no longer be a weekly challenge for ${classesOf(work)}, and would show as ordinary homework with no Saturday reminder.`,
  ];
  return [...(count > 0 ? ofResults : []), ...(work.length > 0 ? ofWork : [])];
}

/** These three decide where a paper's results count, so they change apart from its words. */
export const paperPlacingPage: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/papers/:id/placing'],
    load: async ({ params }) => ({
      paper: await findById(store.db, 'papers', params.id ?? ''),
      courses: await listCourses(store.db),
    }),
    values: ({ paper }) => paper,
    draw: ({ paper, courses }, form) => ({
      title: paper.title,
      section: 'Papers',
      lead: 'Its course, subject and kind decide where its results count.',
      body: formCard(
        form,
        { submit: 'Save', cancel: `/desk/papers/${paper.id}` },
        placingFields(form, courses),
        acceptanceField(form),
      ),
    }),
    async submit({ paper: { id } }, typed) {
      const placing = parseTyped(paperPlacing, typed, DETAILS_WORDING);
      return writeAndFollowUp(store, async (write) => {
        const { db } = write;
        const paper = await findById(db, 'papers', id);
        const work = await allWork(db).select(WORK_COLUMNS).where('paperId', '=', id).execute();
        if (placing.courseId !== paper.courseId) {
          const taken = (await listPapers(db)).flatMap(({ courseId, title }) =>
            courseId === placing.courseId ? title : [],
          );
          assertNameFree(
            { field: 'courseId', name: paper.title, was: undefined },
            taken,
            'That course has a paper with this title.',
          );
        }
        if (placing.kind !== paper.kind) {
          for (const each of work) await assertOnlyChallenge(db, { ...each, kind: placing.kind }, 'kind');
        }
        await savePaper(write, id, { ...(await readPaper(db, id)), ...placing });
        assertAccepted(typed, await consequencesOf(db, paper, placing, work));
        return { to: `/desk/papers/${id}`, note: `${paper.title} is saved.` };
      });
    },
  });
