import { hash, randomUUID } from 'node:crypto';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { restampWork } from '../college/restamp-work';
import { readPaperText } from '../papers/queries';
import { listMentions } from './mentions';
import type { PreparedImage } from './prepare-image';
import { checkImageLimits } from './queries';

export async function saveImage(write: Write, id: string, image: PreparedImage): Promise<void> {
  const { db } = write;
  const stamp = hash('sha256', image.bytes, 'hex').slice(0, 12);
  const stored = await db.selectFrom('images').select('stamp').where('id', '=', id).executeTakeFirst();
  await upsert(db, 'images', [{ id, ...image, stamp, unusedSince: null }]);
  if (stored?.stamp === stamp) return;

  // Questions may be saved before their images, and an image may be replaced by a larger one.
  const mentions = await listMentions(db, id);
  for (const { paperId, version } of new Map(
    mentions.map((each) => [`${each.paperId} ${each.version}`, each]),
  ).values()) {
    await checkImageLimits(db, await readPaperText(db, { paperId, version }), ` of paper "${paperId}"`);
    await db
      .updateTable('paperVersions')
      .set({ stamp: randomUUID() })
      .where('paperId', '=', paperId)
      .where('version', '=', version)
      .execute();
    await restampWork(write, 'paperId', paperId);
  }
}
