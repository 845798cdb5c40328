import { rosterReply } from '@tracker/core/contract/roster';
import { z } from 'zod';
import { acceptFiles, fileBody } from '../../platform/http/file-body';
import type { Routes } from '../../platform/http/routes';
import { XLSX_TYPE } from '../../platform/spreadsheets/sheet';
import { readRoster } from './read-roster';
import { assertRenamesMeant, renamesIn } from './renames';
import { saveRoster } from './save-roster';

const rosterQuery = z.object({
  rename: z.string().optional().describe('Student IDs, with commas between, whose new first name is meant.'),
});

export const rosterRoutes: Routes = (app, { store }) => {
  acceptFiles(app);

  app.post(
    '/course/roster',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Save children from a file with Student ID, First name, Year, Class and optionally Nickname',
        consumes: ['text/csv', XLSX_TYPE],
        querystring: rosterQuery,
        body: fileBody,
        response: { 200: rosterReply },
      },
    },
    async ({ body, query }) => {
      const roster = await readRoster(body);
      return saveRoster(store, roster, async (write, { children, changes }) => {
        await assertRenamesMeant(write.db, renamesIn(changes), query.rename?.split(',') ?? []);
        return { children };
      });
    },
  );
};
