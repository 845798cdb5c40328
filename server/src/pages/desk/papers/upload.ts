import { randomUUID } from 'node:crypto';
import { paperBody, type PaperBody } from '@tracker/core/contract/course';
import { prepareImage, type PreparedImage } from '../../../catalogue/images/prepare-image';
import { saveImage } from '../../../catalogue/images/save-image';
import type { PaperText } from '../../../catalogue/papers/queries';
import { readPaperSheet } from '../../../catalogue/papers/read-sheet';
import { SheetImages } from '../../../catalogue/papers/sheet-images';
import { rehearse } from '../../../platform/db/rehearse';
import type { Store, Write } from '../../../platform/db/store';
import type { Typed } from '../../../platform/html/form';
import { html } from '../../../platform/html/html';
import { invalid, Refusal } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { savePaper } from '../../../sitting/attempts/save-paper';
import { NO_COURSE } from '../college/classes';
import { assertNameFree } from '../college/names';
import { listCourses } from '../college/queries';
import { addForm, carried, previewButtons } from '../parts/form';
import type { View } from '../parts/layout';
import { button, callout } from '../parts/pieces';
import { blameField, filesIn, noFileChosen } from '../parts/upload';
import { detailsForm, parseDetails, typedDetails } from './details-form';
import { remarkingCaution } from './key';
import { PAPER_TEMPLATE } from './paper';
import { countAttempts, listPapers, readPaper } from './queries';
import { paperFacts, questionCards } from './question-card';

type Stored = PaperBody & PaperText & { id: string; attempts: number };

async function save(write: Write, paper: PaperBody, stored: Stored | undefined): Promise<string> {
  const taken = (await listPapers(write.db))
    .filter((each) => each.courseId === paper.courseId)
    .map((each) => each.title);
  const advice = 'This course has a paper with this title. To replace its questions, open it and choose Edit.';
  assertNameFree({ field: 'title', name: paper.title, was: stored?.title }, taken, advice);
  const id = stored?.id ?? randomUUID();
  await savePaper(write, id, paper).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'paper_attempted')) throw error;
    throw invalid(`A child has started this paper, so it must keep its ${stored?.questions.length} questions.`).about(
      'file',
    );
  });
  return id;
}

function markingChanges(paper: PaperBody, stored: Stored): string[] {
  return paper.questions.flatMap(({ correctKey, marks }, slot) => {
    const old = stored.questions[slot];
    if (!old) return [];
    return [
      old.correctKey !== correctKey &&
        `the answer ${old.correctKey ?? 'in writing'} becomes ${correctKey ?? 'writing'}`,
      old.marks !== marks && `the marks go from ${old.marks} to ${marks}`,
    ].flatMap((change) => (change ? [`Question ${slot + 1}: ${change}.`] : []));
  });
}

async function preview(store: Store, typed: Typed, stored: Stored | undefined): Promise<View> {
  const details = parseDetails(typed);
  const [file] = filesIn(typed, 'file');
  const storedIds = await store.db.selectFrom('images').select('id').execute();
  const images = new SheetImages(filesIn(typed, 'images'), new Set(storedIds.map(({ id }) => id)));
  if (!file && (!stored || images.unusedNames.length > 0)) throw noFileChosen();
  const { questions, passages, cautions } = file
    ? await blameField('file', readPaperSheet(file.bytes, images, stored))
    : { questions: stored?.questions ?? [], passages: stored?.passages ?? [], cautions: [] };
  const paper = { ...details, questions, passages };
  const prepared = new Map<string, PreparedImage>();
  for (const [id, { name, bytes }] of images.used)
    prepared.set(id, await blameField('images', prepareImage(bytes, name)));
  const saveImages = async (write: Write): Promise<void> => {
    for (const [id, image] of prepared) await blameField('images', saveImage(write, id, image));
  };
  await rehearse(store, (write) => saveImages(write).then(() => save(write, paper, stored)));
  // Stored now so that the preview can show them. An id follows the bytes, so no paper changes until the save.
  await store.write(saveImages);

  const changes = stored?.attempts ? markingChanges(paper, stored) : [];
  return {
    title: `Check ${paper.title}`,
    section: 'Papers',
    lead: `${paperFacts(paper)}. Nothing is saved yet.`,
    actions: previewButtons('Save paper', stored ? `/desk/papers/${stored.id}` : '/desk/add-paper', { paper }),
    body: [
      stored &&
        changes.length > 0 &&
        callout([remarkingCaution(stored.attempts), changes.map((change) => html`<br />${change}`)], 'warning'),
      cautions.map((caution) => callout(caution, 'warning')),
      html`<p class="muted">
        Each question is as the child will see it. The shaded part appears only in the parent's report.
      </p>`,
      questionCards({ passages: paper.passages ?? [], questions }),
    ],
  };
}

export const paperUploadPages: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/add-paper', '/desk/papers/:id/edit'],
    load: async ({ params: { id } }) => ({
      courses: await listCourses(store.db),
      stored: id
        ? { ...(await readPaper(store.db, id)), id, attempts: await countAttempts(store.db, 'paperId', id) }
        : undefined,
    }),
    values: ({ stored }) => (stored ? typedDetails(stored) : { allowedSeconds: 40, passPercent: 50 }),
    draw: ({ courses, stored }, form) => ({
      title: stored ? `Edit ${stored.title}` : 'Upload a paper',
      section: 'Papers',
      lead: 'You will see it as the child does before it is saved.',
      actions: stored
        ? button(`/desk/papers/${stored.id}/sheet`, 'Download this paper', 'secondary')
        : button(PAPER_TEMPLATE, 'Download template', 'secondary'),
      body: courses.length > 0 ? detailsForm(form, courses, stored?.id) : NO_COURSE,
    }),
    async submit({ stored }, typed) {
      const paper = paperBody.safeParse(carried(typed.paper)).data;
      if (!paper) return preview(store, typed, stored);
      // If the save is refused after all, the form comes back filled in.
      Object.assign(typed, typedDetails(paper), { file: [] });
      const id = await store.write((write) => save(write, paper, stored));
      return {
        to: `/desk/papers/${id}`,
        note: `${paper.title} is saved.${stored ? '' : ' Children see it once it is set for their class.'}`,
      };
    },
  });
