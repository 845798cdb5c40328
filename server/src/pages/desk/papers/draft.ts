import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { id } from '@tracker/core/contract/common';
import { paperBody } from '@tracker/core/contract/course';
import { counted } from '@tracker/core/rules/counted';
import { z } from 'zod';
import { saveImage } from '../../../catalogue/images/save-image';
import type { PaperText } from '../../../catalogue/papers/queries';
import { readPaperSheet } from '../../../catalogue/papers/read-sheet';
import { SheetImages } from '../../../catalogue/papers/sheet-images';
import { rehearse } from '../../../platform/db/rehearse';
import type { Store, Write } from '../../../platform/db/store';
import type { Db } from '../../../platform/db/tables';
import type { Typed } from '../../../platform/html/form';
import { savePaper, type Corrections } from '../../../sitting/attempts/save-paper';
import { assertNameFree } from '../college/names';
import type { Consequences } from '../parts/consequences';
import type { Fact } from '../parts/stale';
import { blameField, filesIn, IMAGES, noFileChosen } from '../parts/upload';
import { paperDetails, parseDetails, type Details } from './details-form';
import { checkSatEdit, effectsOf, type Effect } from './edit-effects';
import { editFacts } from './facts';
import { listPapers } from './queries';
import { readVersions, type Version } from './versions';

/** A paper between its preview and its save. A new one has its id already, so that saving it twice makes one. */
export const paperDraft = z.object({
  id,
  details: paperDetails,
  /** Without a sheet, the paper keeps whatever questions it has at the save. */
  sheet: paperBody
    .pick({ questions: true, passages: true })
    .required()
    .extend({ rows: z.array(z.int()), cautions: z.array(z.string()) })
    .optional(),
});
export type Draft = z.infer<typeof paperDraft>;

export interface StoredPaper {
  paper: Details & PaperText;
  versions: [Version, ...Version[]];
  isSat: boolean;
  facts: Fact[];
}

export async function readStored(db: Db, paperId: string): Promise<StoredPaper | undefined> {
  const row = await db.selectFrom('papers').selectAll().where('id', '=', paperId).executeTakeFirst();
  if (!row) return undefined;
  const versions = await readVersions(db, row);
  const paper = { ...paperDetails.parse(row), ...versions[0].text };
  const isSat = versions.some(({ attempts }) => attempts > 0);
  return { paper, versions, isSat, facts: editFacts(paper, isSat) };
}

/** What saving a draft would do as things stand. */
export interface Plan {
  draft: Draft;
  stored: StoredPaper | undefined;
  paper: Details & PaperText;
  effects: Effect[];
}

export async function planOf(db: Db, draft: Draft): Promise<Plan> {
  const stored = await readStored(db, draft.id);
  const text = draft.sheet ?? stored?.paper;
  if (!text) throw noFileChosen();
  const paper = { ...draft.details, passages: text.passages, questions: text.questions };
  if (stored?.isSat && draft.sheet) await checkSatEdit(db, stored.versions[0], paper, draft.sheet.rows);
  return { draft, stored, paper, effects: effectsOf(stored?.versions ?? [], paper) };
}

/** An attempt outside a trial keeps no time of its own, so it is shown against whatever its paper allows now. */
export function consequencesOf({ stored, paper }: Plan): Consequences {
  if (!stored?.isSat || paper.allowedSeconds === stored.paper.allowedSeconds) return [];
  const [was, now] = [stored.paper, paper].map(({ allowedSeconds }) => counted(allowedSeconds / 60, 'minute'));
  return [
    `The time allowed goes from ${was} to ${now}. Earlier attempts' reports and Progress are measured against the new time, and so is a paper being sat now. A paper that was started in a trial keeps its own time.`,
  ];
}

export async function savePlan(
  write: Write,
  { draft, stored, paper }: Plan,
  unlinkedIndexes: number[] = [],
): Promise<Corrections> {
  const taken = (await listPapers(write.db)).flatMap(({ courseId, title }) =>
    courseId === paper.courseId ? title : [],
  );
  const advice = 'This course has a paper with this title. To replace its questions, open it and choose Edit.';
  assertNameFree({ field: 'title', name: paper.title, was: stored?.paper.title }, taken, advice);
  return savePaper(write, draft.id, paper, { unlinkedIndexes });
}

/** Reads the upload form, and refuses whatever the save would. */
export async function readDraft(store: Store, typed: Typed, stored: StoredPaper | undefined): Promise<Draft> {
  const details = parseDetails(typed);
  const [file] = filesIn(typed, 'file');
  const uploads = filesIn(typed, IMAGES);
  if (!file && uploads.length > 0) throw noFileChosen();
  const storedIds = await store.db.selectFrom('images').select('id').execute();
  const images = new SheetImages(uploads, new Set(storedIds.map((image) => image.id)));
  const sheet = file && (await blameField('file', readPaperSheet(file.open().bytes, images, stored?.paper)));
  const draft = { id: stored?.versions[0].paperId ?? randomUUID(), details, sheet };

  const used = uploads.filter((each) => images.usedIds.has(each.id));
  const saveUpload = (write: Write, upload: (typeof used)[number]): Promise<void> =>
    blameField(IMAGES, saveImage(write, upload.id, upload.open()));
  await rehearse(store, async (write) => {
    for (const upload of used) await saveUpload(write, upload);
    await savePlan(write, await planOf(write.db, draft));
  });
  // Stored now so that the preview can show them. An id follows the bytes, so no paper changes until the save.
  for (const upload of used) {
    await setImmediate();
    await store.write((write) => saveUpload(write, upload));
  }
  return draft;
}
