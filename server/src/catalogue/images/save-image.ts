import imageType from 'image-type';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { invalid } from '../../platform/http/refusal';
import { choicesOf } from '../papers/queries';
import { checkImageLimit } from './queries';

/** What every phone and browser draws. SVG is left out because it can hold scripts. */
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];
const TEXT_COLUMNS = ['stemMd', 'choices', 'explanationMd'] as const;

/** The type is read from the bytes, not from the upload's claim. */
export async function saveImage({ db }: Write, id: string, bytes: Buffer, name = id): Promise<void> {
  const mediaType = (await imageType(bytes))?.mime;
  if (!mediaType || !IMAGE_TYPES.includes(mediaType)) throw invalid(`"${name}" is not a PNG, JPEG, GIF or WebP image`);
  await upsert(db, 'images', [{ id, mediaType, bytes }]);

  // Questions may be saved before their images, and an image may be replaced by a larger one.
  const mentions = await db
    .selectFrom('questions')
    .select(['paperId', 'index', 'stemMd', 'choices', 'explanationMd'])
    .where(({ or, eb }) => or(TEXT_COLUMNS.map((column) => eb(column, 'like', `%![%${id}%`))))
    .execute();
  for (const question of mentions) {
    const name = `Question ${question.index} of paper "${question.paperId}"`;
    await checkImageLimit(db, { ...question, choices: choicesOf(question) }, name);
  }
}
