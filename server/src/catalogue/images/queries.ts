import { LIMITS } from '@tracker/core/contract/limits';
import { sql } from 'kysely';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { tooLarge } from '../../platform/http/refusal';
import { imageIdsIn, inlineImageIdsIn, type ImageSources } from '../../platform/rich-text/markdown';
import { passagesOf, type PaperText } from '../papers/queries';

/** The images that a child is shown, once for each showing. An explanation's are not among them. */
export const shownImageIds = ({ passages, questions }: PaperText): string[] => [
  ...passages.flatMap(({ textMd }) => imageIdsIn(textMd)),
  ...questions.flatMap(({ stemMd, choices }) => [
    ...imageIdsIn(stemMd),
    ...choices.flatMap(({ textMd }) => inlineImageIdsIn(textMd)),
  ]),
];

export const allImageIds = (text: PaperText): string[] => [
  ...shownImageIds(text),
  ...text.questions.flatMap(({ explanationMd }) => imageIdsIn(explanationMd)),
];

/** Those of these images that exist. */
export const listImages = (db: Db, ids: readonly string[]): Promise<{ id: string; stamp: string; size: number }[]> =>
  selectInChunks(ids, (some) =>
    db
      .selectFrom('images')
      .select(['id', 'stamp', sql<number>`length(bytes)`.as('size')])
      .where('id', 'in', some)
      .execute(),
  );

/** Refuses a question whose images are too much for a parent's reply, which holds one afresh for each showing. */
export async function checkImageLimits(db: Db, { passages, questions }: PaperText, ofPaper = ''): Promise<void> {
  const inPassages = passages.map(({ id, textMd }) => ({ id, images: imageIdsIn(textMd) }));
  const showings = questions.map((question) => [
    ...passagesOf(question, inPassages).flatMap(({ images }) => images),
    ...allImageIds({ passages: [], questions: [question] }),
  ]);
  const sizes = new Map((await listImages(db, showings.flat())).map(({ id, size }) => [id, size]));
  const over = showings.findIndex(
    (ids) => ids.reduce((total, id) => total + (sizes.get(id) ?? 0), 0) > LIMITS.imageBytesPerQuestion,
  );
  if (over === -1) return;
  const megabytes = LIMITS.imageBytesPerQuestion / 2 ** 20;
  throw tooLarge(
    `Question ${over + 1}${ofPaper} would show more than ${megabytes} MB of images, counting each time that one is shown`,
  );
}

/** As `data:` URIs: the frame that draws a parent's question cannot send a token. */
export async function loadImages(db: Db, ids: readonly string[]): Promise<ImageSources> {
  const images = await selectInChunks(ids, (some) =>
    db.selectFrom('images').selectAll().where('id', 'in', some).execute(),
  );
  return new Map(
    images.map(({ id, mediaType, bytes }) => [id, `data:${mediaType};base64,${bytes.toString('base64')}`]),
  );
}
