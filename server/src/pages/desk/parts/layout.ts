import type { FastifyReply, FastifyRequest } from 'fastify';
import { askedOf } from '../../../platform/html/form';
import { html, type Content, type Html } from '../../../platform/html/html';
import { sendPage } from '../../../platform/html/page';
import type { App } from '../../../platform/http/routes';
import { COOKIE_SCOPE } from '../session';
import { deskRoute, OFFICE_ALONE, type DeskAsked, type Roles } from '../staff-access';
import { withKeptForm } from './kept';

declare module 'fastify' {
  interface FastifyInstance {
    /** Who may open each of the desk's pages, by its address. */
    rolesByPage: Map<string, Roles>;
  }
}

/** A route for the office alone. */
export const DESK = deskRoute();

const SECTIONS = {
  Start: '/desk',
  Terms: '/desk/terms',
  Classes: '/desk/classes',
  Children: '/desk/children',
  Papers: '/desk/papers',
  Homework: '/desk/homework',
  Trials: '/desk/trials',
  Results: '/desk/results',
  Slips: '/desk/slips',
  Marking: '/desk/marking',
  Deletions: '/desk/deletions',
  Staff: '/desk/staff',
  Record: '/desk/record',
};

export interface View {
  title: string;
  section?: keyof typeof SECTIONS;
  lead?: Content;
  actions?: Content;
  body: Content;
}

/** Where to go after a change, and what to say there. The note travels in a cookie, so it names no child. */
export interface Done {
  to: string;
  note: string;
}

const NOTE_COOKIE = 'desk_note';
const HEAD = html`<link rel="stylesheet" href="/desk/desk.css" />
  <script src="/desk/desk.js" defer></script>`;

/** Lets the navigation follow the roles that the later routes declare. */
export function noteRolesOfPages(app: App): void {
  app.decorate('rolesByPage', new Map());
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method === 'GET') app.rolesByPage.set(url, config?.roles ?? OFFICE_ALONE);
  });
}

/** The names and addresses of the sections that whoever is signed in may open. */
export const sectionsFor = ({ server, staff }: FastifyRequest): [string, string][] =>
  Object.entries(SECTIONS).filter(([, url]) => server.rolesByPage.get(url)?.includes(staff.role));

const navigation = (request: FastifyRequest, current: View['section']): Html =>
  html`<header class="side">
    <p class="brand">Course desk</p>
    <nav aria-label="Course desk">
      ${sectionsFor(request).map(
        ([name, url]) => html`<a href="${url}" aria-current="${name === current ? 'page' : 'false'}">${name}</a>`,
      )}
    </nav>
    <form class="account" method="post" action="/desk/sign-out">
      <span>${request.staff.name}</span><button class="plain">Sign out</button>
    </form>
  </header>`;

export function sendView(reply: FastifyReply, { title, section, lead, actions, body }: View): FastifyReply {
  const { cookies, keptForm, url } = reply.request;
  const note = cookies[NOTE_COOKIE];
  if (note) reply.clearCookie(NOTE_COOKIE, COOKIE_SCOPE);
  return sendPage(
    reply,
    title,
    html`<div class="desk">
      ${navigation(reply.request, section)}
      <main>
        ${note && html`<p class="callout success" role="status">${note}</p>`}
        <div class="head">
          <div>
            <h1>${title}</h1>
            ${lead && html`<p class="lead">${lead}</p>`}
          </div>
          ${actions && html`<div class="actions">${actions}</div>`}
        </div>
        ${keptForm ? withKeptForm(body, keptForm, url) : body}
      </main>
    </div>`,
    HEAD,
  );
}

export const sendDone = (reply: FastifyReply, { to, note }: Done): FastifyReply =>
  reply.setCookie(NOTE_COOKIE, note, { ...COOKIE_SCOPE, maxAge: 60 }).redirect(to, 303);

export const deskAskedOf = (request: FastifyRequest): DeskAsked => ({
  ...askedOf(request),
  staff: request.staff,
  signInId: request.signInId,
});

export function addPage(app: App, url: string, draw: (asked: DeskAsked) => Promise<View>, roles?: Roles): void {
  app.get(url, deskRoute(roles), async (request, reply) => sendView(reply, await draw(deskAskedOf(request))));
}
