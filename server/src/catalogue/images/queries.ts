import type { QuestionBody } from '@tracker/core/contract/course';
import { LIMITS } from '@tracker/core/contract/limits';
import { sql } from 'kysely';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { tooLarge } from '../../platform/http/refusal';
import { imageIdsIn, inlineImageIdsIn, type ImageSources } from '../../platform/rich-text/markdown';

export type QuestionText = Pick<QuestionBody, 'stemMd' | 'choices'> & { explanationMd?: string };

const showingsIn = ({ stemMd, choices, explanationMd = '' }: QuestionText): string[] => [
  ...imageIdsIn(stemMd),
  ...choices.flatMap(({ textMd }) => inlineImageIdsIn(textMd)),
  ...imageIdsIn(explanationMd),
];

/** Every showing counts, because a reply holds the image once for each. */
async function checkShowings(db: Db, showings: string[], name: string): Promise<void> {
  const rows = await selectInChunks(showings, (ids) =>
    db
      .selectFrom('images')
      .select(['id', sql<number>`length(bytes)`.as('size')])
      .where('id', 'in', ids)
      .execute(),
  );
  const sizes = new Map(rows.map(({ id, size }) => [id, size]));
  if (showings.reduce((total, id) => total + (sizes.get(id) ?? 0), 0) <= LIMITS.imageBytesPerQuestion) return;
  const megabytes = LIMITS.imageBytesPerQuestion / 2 ** 20;
  throw tooLarge(`${name} would show more than ${megabytes} MB of images, counting each time that one is shown`);
}

/** Refuses a question whose images are too much for one reply. `name` starts the message. */
export const checkImageLimit = (db: Db, question: QuestionText, name: string): Promise<void> =>
  checkShowings(db, showingsIn(question), name);

/** A question's images as `data:` URIs: the frame that draws them cannot send a token. */
export async function loadImages(db: Db, question: QuestionText): Promise<ImageSources> {
  const showings = showingsIn(question);
  // A stored question has passed this already, but a preview has not.
  await checkShowings(db, showings, 'This question');
  const images = await selectInChunks(showings, (ids) =>
    db.selectFrom('images').selectAll().where('id', 'in', ids).execute(),
  );
  return new Map(
    images.map(({ id, mediaType, bytes }) => [id, `data:${mediaType};base64,${bytes.toString('base64')}`]),
  );
}
