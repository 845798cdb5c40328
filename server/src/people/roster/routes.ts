import { rosterReply } from '@tracker/core/contract/roster';
import { acceptFiles, fileBody } from '../../platform/http/file-body';
import type { Routes } from '../../platform/http/routes';
import { XLSX_TYPE } from '../../platform/spreadsheets/sheet';
import { importRoster } from './import-roster';
import { readRoster } from './read-roster';

export const rosterRoutes: Routes = (app, { store }) => {
  acceptFiles(app);

  app.post(
    '/course/roster',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Save children from a file with Student ID, First name, Year, Class and optionally Nickname',
        consumes: ['text/csv', XLSX_TYPE],
        body: fileBody,
        response: { 200: rosterReply },
      },
    },
    async ({ body }) => {
      const roster = await readRoster(body);
      const { children } = await store.write((write) => importRoster(write, roster));
      return { children };
    },
  );
};
