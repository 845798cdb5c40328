import { hidden } from '../../../platform/html/fields';
import type { Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { callout } from './pieces';

/**
 * The body of the page that a new sign-in returns to, whose form holds what was typed. A later step, such as a preview,
 * is not the form that its address shows, so that one is offered whole, to be sent again.
 */
export function withKeptForm(body: Content, kept: Typed, url: string): Content {
  const { markup } = html`${body}`;
  if (Object.keys(kept).every((name) => markup.includes(` name="${name}"`))) {
    const files = markup.includes(' type="file"') && ' Choose any files again.';
    return [callout(['You are signed in again. What you sent is not saved yet.', files], 'warning'), body];
  }
  const fields = Object.entries(kept).map(([name, values]) =>
    [values].flat().map((each) => hidden(name, String(each))),
  );
  return html`<form class="card form" method="post">
    <p>You are signed in again. What you sent is kept, and is not saved yet.</p>
    ${fields}
    <div class="actions"><button>Send it again</button> <a class="button secondary" href="${url}">Start again</a></div>
  </form>`;
}
