import imageType from 'image-type';
import type { Write } from '../db/store';
import { upsert } from '../db/upsert';
import { invalid } from '../http/refusal';

/** What every phone and browser draws. SVG is left out because it can hold scripts. */
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

/** The type is read from the bytes, not from the upload's claim. */
export async function saveImage({ db }: Write, id: string, bytes: Buffer): Promise<void> {
  const mediaType = (await imageType(bytes))?.mime;
  if (!mediaType || !IMAGE_TYPES.includes(mediaType)) throw invalid(`"${id}" is not a PNG, JPEG, GIF or WebP image`);
  await upsert(db, 'images', [{ id, mediaType, bytes }]);
}
