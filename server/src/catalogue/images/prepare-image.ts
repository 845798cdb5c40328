import imageType from 'image-type';
import type { Sharp } from 'sharp';
import { invalid } from '../../platform/http/refusal';

/** What every phone and browser draws. SVG is left out because it can hold scripts. */
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

/** So that a paper with a photograph in each of 35 questions stays under 6 MB. */
const WANTED_BYTES = 160_000;
const MOST_PIXELS = 120_000_000;
/** Tried in turn. Sizes go by area, so that a tall page of text stays wide enough to read. */
const STEPS = [
  { pixels: 2_000_000, quality: 75 },
  { pixels: 1_400_000, quality: 60 },
  { pixels: 900_000, quality: 50 },
  { pixels: 400_000, quality: 40 },
] as const;

export interface PreparedImage {
  mediaType: string;
  bytes: Buffer;
}

async function shrink(source: Sharp, isDrawing: boolean): Promise<PreparedImage> {
  const { autoOrient, pages = 1 } = await source.metadata();
  const { width, height } = autoOrient;
  const within = (pixels: number): Sharp =>
    source.clone().resize({ width: Math.ceil(width * Math.min(1, Math.sqrt((pixels * pages) / (width * height)))) });

  let image: PreparedImage | undefined;
  if (isDrawing && pages === 1)
    image = { mediaType: 'image/png', bytes: await within(STEPS[0].pixels).png().toBuffer() };
  for (const { pixels, quality } of STEPS) {
    if (image && image.bytes.length <= WANTED_BYTES) break;
    image = { mediaType: 'image/webp', bytes: await within(pixels).webp({ quality }).toBuffer() };
  }
  return image as PreparedImage;
}

/**
 * Turns an upload upright, shrinks it and drops its metadata, such as where a photograph was taken. Its type is read
 * from the bytes, not from the upload's claim. This is slow, so call it outside a write.
 */
export async function prepareImage(bytes: Buffer, name: string): Promise<PreparedImage> {
  const mediaType = (await imageType(bytes))?.mime;
  if (!mediaType || !IMAGE_TYPES.includes(mediaType)) throw invalid(`"${name}" is not a PNG, JPEG, GIF or WebP image`);
  // Loaded on first use, since most runs of a server never see an upload.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const source = sharp(bytes, { animated: true, autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS });
  return shrink(source, mediaType !== 'image/jpeg').catch(() =>
    Promise.reject(invalid(`"${name}" is damaged, or has more than ${MOST_PIXELS / 1e6} million pixels`)),
  );
}
