import imageType from 'image-type';
import { runApart } from '../../platform/apart/run-apart';
import { invalid, tooLarge } from '../../platform/http/refusal';
import type { SentImage } from './image-shrinker';

/** What every phone and browser draws. SVG is left out because it can hold scripts. */
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

export interface PreparedImage {
  mediaType: string;
  bytes: Buffer;
}

const shrinkApart = runApart<SentImage, PreparedImage>('image-shrinker', ({ name }) =>
  tooLarge(`"${name}" takes too much memory to open. Save a smaller copy, and upload that.`),
);

/**
 * Turns an upload upright, shrinks it and drops its metadata, such as where a photograph was taken. Its type is read
 * from the bytes, not from the upload's claim. This is slow, so call it outside a write.
 */
export async function prepareImage(bytes: Buffer, name: string): Promise<PreparedImage> {
  const mediaType = (await imageType(bytes))?.mime;
  if (!mediaType || !IMAGE_TYPES.includes(mediaType)) throw invalid(`"${name}" is not a PNG, JPEG, GIF or WebP image`);
  return shrinkApart({ bytes, mediaType, name });
}
