import { html, type Content, type Html } from '../../../platform/html/html';
import { number } from './words';

export const ROWS_PER_PAGE = 50;

type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const link = (url: string, label: Content): Html => html`<a href="${url}">${label}</a>`;

export const button = (url: string, label: string, look: '' | 'secondary' | 'risky' = ''): Html =>
  html`<a class="button ${look}" href="${url}">${label}</a>`;

export const badge = (label: string, tone: Tone): Html => html`<span class="badge ${tone}">${label}</span>`;
export const callout = (content: Content, tone: Tone): Html => html`<div class="callout ${tone}">${content}</div>`;

export const points = (items: readonly Content[]): Content =>
  items.length > 0 &&
  html`<ul class="points">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;

export const card = (heading: string | undefined, ...content: Content[]): Html =>
  html`<section class="card">${heading && html`<h2>${heading}</h2>`} ${content}</section>`;

export const emptyCard = (text: string, action?: Content): Html =>
  html`<div class="card empty">
    <p>${text}</p>
    ${action}
  </div>`;

/** Each cell carries its heading, which shows when a phone stacks the row. */
export function table<Item>(items: readonly Item[], columns: Record<string, (item: Item) => Content>): Html {
  const entries = Object.entries(columns);
  const row = (item: Item): Html =>
    html`<tr>
      ${entries.map(([heading, draw]) => html`<td data-heading="${heading}"><span>${draw(item)}</span></td>`)}
    </tr>`;
  return html`<table class="list">
    <thead>
      <tr>
        ${entries.map(([heading]) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${items.map(row)}
    </tbody>
  </table>`;
}

/** The page of a list that the address asks for, and links to its neighbours that keep the filters. */
export function paged(total: number, query: Partial<Record<string, string>>): { offset: number; pager: Content } {
  const last = Math.max(1, Math.ceil(total / ROWS_PER_PAGE));
  const page = Math.min(last, Math.max(1, Math.trunc(Number(query.page)) || 1));
  const offset = (page - 1) * ROWS_PER_PAGE;
  const to = (other: number, label: string): Html =>
    button(`?${new URLSearchParams({ ...query, page: String(other) })}`, label, 'secondary');
  const pager =
    last > 1 &&
    html`<nav class="pager" aria-label="Pages">
      <span>${number(offset + 1)}–${number(Math.min(total, offset + ROWS_PER_PAGE))} of ${number(total)}</span>
      ${page > 1 && to(page - 1, 'Previous')} ${page < last && to(page + 1, 'Next')}
    </nav>`;
  return { offset, pager };
}

export function pageOf<Item>(
  all: readonly Item[],
  query: Partial<Record<string, string>>,
): { items: Item[]; pager: Content } {
  const { offset, pager } = paged(all.length, query);
  return { items: all.slice(offset, offset + ROWS_PER_PAGE), pager };
}

export const filterForm = (...fields: Content[]): Html =>
  html`<form class="filters" role="search">${fields}<button class="secondary">Show</button></form>`;

export const platformId = (id: string): Html =>
  html`<p class="hint">If you connect a test platform, it knows this as <code>${id}</code>.</p>`;

export const tile = (count: number, label: string, url?: string): Html =>
  url
    ? html`<a class="card" href="${url}"><strong>${number(count)}</strong> ${label}</a>`
    : html`<p class="card"><strong>${number(count)}</strong> ${label}</p>`;
