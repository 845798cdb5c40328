import { DAY } from '@tracker/core/rules/time';
import { chunks } from '../../platform/db/chunks';
import type { Services } from '../../platform/services';
import { listMentions } from './mentions';

/** A platform may upload its images some days before the paper that shows them. */
const KEPT_UNUSED = 7 * DAY;

/** Removes the images that no version of any paper has named for a week. */
export const removeUnusedImages = ({ store }: Services): Promise<void> =>
  store.write(async ({ db, now }) => {
    // Any word that could be an id counts, since wrongly keeping an image costs little.
    const named = new Set(
      (await listMentions(db)).flatMap(({ text }) => text.replace(/\\[nrt]/g, ' $& ').match(/[\w.-]+/g) ?? []),
    );
    const images = await db.selectFrom('images').select(['id', 'unusedSince']).execute();
    const mark = async (changed: typeof images, unusedSince: number | null): Promise<void> => {
      for (const ids of chunks(changed.map(({ id }) => id)))
        await db.updateTable('images').set({ unusedSince }).where('id', 'in', ids).execute();
    };
    await mark(
      images.filter(({ id, unusedSince }) => named.has(id) && unusedSince !== null),
      null,
    );
    await mark(
      images.filter(({ id, unusedSince }) => !named.has(id) && unusedSince === null),
      now,
    );
    await db
      .deleteFrom('images')
      .where('unusedSince', '<=', now - KEPT_UNUSED)
      .execute();
  });
