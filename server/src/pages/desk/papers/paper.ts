import { writePaperSheet, writePaperTemplate } from '../../../catalogue/papers/write-sheet';
import { findById } from '../../../platform/db/find';
import { askedOf } from '../../../platform/html/form';
import { html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { addPage, DESK } from '../parts/layout';
import { button, platformId } from '../parts/pieces';
import { sendWorkbook } from '../parts/upload';
import { readPaper } from './queries';
import { paperFacts, questionCards } from './question-card';

const LIST = '/desk/papers';
export const PAPER_TEMPLATE = '/desk/add-paper/template';

export const paperPages: Routes = (app, { store }) => {
  const { db } = store;

  addPage(app, `${LIST}/:id`, async ({ params: { id = '' } }) => {
    const paper = await readPaper(db, id);
    const here = `${LIST}/${id}`;
    return {
      title: paper.title,
      section: 'Papers',
      lead: paperFacts(paper),
      actions: [
        button(`/desk/set-homework?paper=${id}`, 'Set for a class'),
        button(`${here}/edit`, 'Edit', 'secondary'),
        button(`${here}/sheet`, 'Download', 'secondary'),
      ],
      body: [
        questionCards({ passages: [], ...paper }, { keyUrl: (index) => `${here}/questions/${index}` }),
        html`<p>${button(`${here}/remove`, 'Remove this paper', 'risky')}</p>`,
        platformId(id),
      ],
    };
  });

  app.get(`${LIST}/:id/sheet`, DESK, async (request, reply) => {
    const paper = await readPaper(db, askedOf(request).params.id ?? '');
    return sendWorkbook(reply, paper.title, await writePaperSheet(paper));
  });

  app.get(PAPER_TEMPLATE, DESK, async (_request, reply) => sendWorkbook(reply, 'paper', await writePaperTemplate()));

  app.get('/desk/images/:id', DESK, async (request, reply) => {
    const { mediaType, bytes } = await findById(db, 'images', askedOf(request).params.id ?? '');
    return reply.type(mediaType).send(bytes);
  });

  addRemoval(
    app,
    store,
    {
      table: 'papers',
      url: LIST,
      list: LIST,
      section: 'Papers',
      consequence: 'No child has started it. Its questions will be gone.',
    },
    async (id) => (await findById(db, 'papers', id)).title,
  );
};
