import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyError } from 'fastify';
import { html } from '../../platform/html/html';
import { sendCard } from '../../platform/html/page';
import { asRefusal } from '../../platform/http/errors';
import { protectPages } from '../../platform/http/page-headers';
import { notFound } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { deadLinkCard, PUBLIC_FRAME } from '../site/form-page';
import { childPages } from './children/child';
import { childFormPages } from './children/child-form';
import { childListPage } from './children/list';
import { replacedNicknamesPage } from './children/replaced-nicknames';
import { rosterPages } from './children/roster';
import { classPages } from './college/classes';
import { coursePages } from './college/courses';
import { retirementPages } from './college/retire';
import { termPages } from './college/terms';
import { deletionPages } from './deletions';
import { homePage } from './home';
import { homeworkFormPages } from './homework/form';
import { homeworkListPage } from './homework/list';
import { askToSignIn } from './interrupted';
import { markPage } from './marking/mark';
import { queuePage } from './marking/queue';
import { assertOwnOrigin } from './own-origin';
import { keyPage } from './papers/key';
import { paperListPage } from './papers/list';
import { paperPages } from './papers/paper';
import { paperPlacingPage } from './papers/placing';
import { paperUploadPages } from './papers/upload';
import { noteRolesOfPages, sectionsFor, sendView } from './parts/layout';
import { SCRIPT, STYLESHEET } from './parts/stylesheet';
import { recordPage } from './record';
import { resultPages } from './results/routes';
import { signInPages } from './sign-in';
import { slipPages } from './slips/pages';
import { deskRoute, EVERY_ROLE } from './staff-access';
import { staffFormPages } from './staff/form';
import { staffListPage } from './staff/list';
import { STAFF_RESET, staffPasswordPages } from './staff/password-pages';
import { trialPages } from './trials/routes';

const PAGES: Routes[] = [
  signInPages,
  homePage,
  termPages,
  coursePages,
  classPages,
  retirementPages,
  childListPage,
  childPages,
  childFormPages,
  rosterPages,
  replacedNicknamesPage,
  paperListPage,
  paperPages,
  paperUploadPages,
  paperPlacingPage,
  keyPage,
  homeworkListPage,
  homeworkFormPages,
  trialPages,
  resultPages,
  slipPages,
  queuePage,
  markPage,
  deletionPages,
  staffListPage,
  staffFormPages,
  staffPasswordPages,
  recordPage,
];

export const deskRoutes: Routes = async (app, services) => {
  const { config } = services;
  app.decorateRequest('staff').decorateRequest('keptForm');
  // No form sends JSON, and megabytes of it would hold up every other request.
  app.removeContentTypeParser('application/json');
  noteRolesOfPages(app);
  await protectPages(app);
  await app.register(cookie);
  // A preview's form carries what it shows, so that any server can take the save.
  await app.register(formbody, { bodyLimit: LIMITS.deskFormBytes });
  await app.register(multipart, { throwFileSizeLimit: false, limits: { fileSize: LIMITS.uploadedImageBytes } });
  app.addHook('preParsing', async (request) => assertOwnOrigin(request, config.publicUrl));

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message } = asRefusal(error, request);
    if (code === 'link_invalid') return PUBLIC_FRAME.send(reply.code(status), deadLinkCard(STAFF_RESET));
    if (status === 401) return askToSignIn(request, reply);
    const first = request.staff && request.routeOptions.url === '/desk' && sectionsFor(request)[0];
    if (status === 403 && first) return reply.redirect(first[1], 303);
    const title = status === 404 ? 'Not found' : 'That did not work';
    const body = html`<p class="lead">${message}</p>
      <a class="button" href="/desk">Go to the desk's first page</a>`;
    reply.code(status);
    request.keptForm = undefined;
    if (!request.staff) return sendCard(reply, title, body);
    return sendView(reply, { title, body: html`<div class="card form">${body}</div>` });
  });

  const anyStaff = deskRoute(EVERY_ROLE);
  app.get('/desk/desk.css', anyStaff, (_request, reply) => reply.type('text/css').send(STYLESHEET));
  app.get('/desk/desk.js', anyStaff, (_request, reply) => reply.type('text/javascript').send(SCRIPT));
  app.get('/desk/*', anyStaff, () => Promise.reject(notFound('such page')));
  for (const addPages of PAGES) await addPages(app, services);
};
