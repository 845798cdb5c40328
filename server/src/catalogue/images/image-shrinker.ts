import sharp, { type Sharp } from 'sharp';
import { serveApart } from '../../platform/apart/serve-apart';
import { invalid } from '../../platform/http/refusal';
import type { PreparedImage } from './prepare-image';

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

export type SentImage = PreparedImage & { name: string };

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

sharp.cache(false);
sharp.concurrency(1);

serveApart(async ({ bytes, mediaType, name }: SentImage) => {
  const source = sharp(bytes, { animated: true, autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS });
  return shrink(source, mediaType !== 'image/jpeg').catch(() =>
    Promise.reject(invalid(`"${name}" is damaged, or has more than ${MOST_PIXELS / 1e6} million pixels`)),
  );
});
