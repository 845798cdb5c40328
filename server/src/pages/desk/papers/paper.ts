import { writePaperSheet, writePaperTemplate } from '../../../catalogue/papers/write-sheet';
import { findById } from '../../../platform/db/find';
import { askedOf } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { addPage, DESK, type View } from '../parts/layout';
import { button, callout, link, platformId, points } from '../parts/pieces';
import { sendWorkbook } from '../parts/upload';
import { analysisUrl } from '../results/addresses';
import { deskRoute, EVERY_ROLE } from '../staff-access';
import { SET_TRIAL } from '../trials/queries';
import { readPaper } from './queries';
import { paperFacts, questionCards } from './question-card';
import { attemptsAt, readAskedVersion, type AskedVersion, type Version } from './versions';

const LIST = '/desk/papers';
export const PAPER_TEMPLATE = '/desk/add-paper/template';

function versionsNote({ shown, versions }: AskedVersion): Content {
  const name = ({ version, isLatest }: Version): string => `Version ${version}${isLatest ? ', the latest' : ''}`;
  const others = versions.filter((version) => version !== shown);
  return (
    others.length > 0 &&
    html`<div class="form">
      ${callout(
        [
          html`<p>
            This is version ${shown.version},
            ${shown.isLatest ? 'which children now start' : 'which can no longer be started'}. It has
            ${attemptsAt([shown])}. An attempt keeps the words that it was started with.
          </p>`,
          points(others.map((other) => html`${link(other.url, name(other))}: ${attemptsAt([other])}`)),
        ],
        'info',
      )}
    </div>`
  );
}

async function paperView(asked: AskedVersion): Promise<View> {
  const { paper, shown } = asked;
  const { url, text, isLatest } = shown;
  return {
    title: paper.title,
    section: 'Papers',
    lead: paperFacts({ ...paper, ...text }),
    actions: isLatest && [
      paper.kind === 'trial'
        ? button(`${SET_TRIAL}?paper=${paper.id}`, 'Set as a trial')
        : button(`/desk/set-homework?paper=${paper.id}`, 'Set for a class'),
      button(analysisUrl(paper.id), 'Results', 'secondary'),
      button(`${url}/edit`, 'Edit', 'secondary'),
      button(`${url}/sheet`, 'Download', 'secondary'),
    ],
    body: [
      versionsNote(asked),
      await questionCards(text, { keyUrl: (index) => `${url}/questions/${index}` }),
      isLatest && html`<p>${button(`${url}/remove`, 'Remove this paper', 'risky')}</p>`,
      platformId(paper.id),
    ],
  };
}

export const paperPages: Routes = (app, { store }) => {
  const { db } = store;

  for (const url of [`${LIST}/:id`, `${LIST}/:id/versions/:version`])
    addPage(app, url, async ({ params }) => paperView(await readAskedVersion(db, params)));

  app.get(`${LIST}/:id/sheet`, DESK, async (request, reply) => {
    const paper = await readPaper(db, askedOf(request).params.id ?? '');
    return sendWorkbook(reply, paper.title, await writePaperSheet(paper));
  });

  app.get(PAPER_TEMPLATE, DESK, async (_request, reply) => sendWorkbook(reply, 'paper', await writePaperTemplate()));

  app.get('/desk/images/:id', deskRoute(EVERY_ROLE), async (request, reply) => {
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
