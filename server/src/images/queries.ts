import { selectInChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { imageIdsIn, type ImageSources } from '../rich-text/markdown';

/** The images that these texts show, as `data:` URIs: the frame that draws them cannot send a token. */
export async function loadImages(db: Db, texts: readonly string[]): Promise<ImageSources> {
  const images = await selectInChunks(texts.flatMap(imageIdsIn), (ids) =>
    db.selectFrom('images').selectAll().where('id', 'in', ids).execute(),
  );
  return new Map(
    images.map(({ id, mediaType, bytes }) => [id, `data:${mediaType};base64,${bytes.toString('base64')}`]),
  );
}
