import { SECOND } from '@tracker/core/rules/time';
import { html, type Content, type Html } from '../../../platform/html/html';

const EVERY = 3 * SECOND;
const GIVE_UP_AFTER = 10 * SECOND;

/** The desk's script keeps this part of a page up to date, and shows the warning while it cannot. */
export const selfUpdating = (...content: Content[]): Html =>
  html`<p class="callout warning" role="status" data-stalled hidden></p>
    <div data-live>${content}</div>`;

/** It reads the page's own address again, so the part is drawn in one place and keeps its guard. */
export const SELF_UPDATING_SCRIPT = `
(async (part, warning) => {
  const clock = new Intl.DateTimeFormat('en-AU', { timeStyle: 'short', timeZone: 'Australia/Sydney' });
  let updatedAt = new Date();
  let wake;
  addEventListener('visibilitychange', () => wake?.());
  while (part) {
    await new Promise((resolve) => setTimeout((wake = resolve), ${EVERY}));
    if (document.hidden) continue;
    let reply;
    try {
      reply = await fetch(location.href, { signal: AbortSignal.timeout(${GIVE_UP_AFTER}) });
      const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html').querySelector('[data-live]').innerHTML;
      // A link that is being pressed must still be there when it is let go.
      if (part.querySelector(':active')) continue;
      const focused = part.querySelector(':focus')?.href;
      if (fresh !== part.innerHTML) part.innerHTML = fresh;
      [...part.querySelectorAll('a')].find((link) => link.href === focused)?.focus({ preventScroll: true });
      updatedAt = new Date();
      warning.hidden = true;
    } catch {
      const cause = reply?.status < 500 ? 'Reload the page to carry on.' : 'The server cannot be reached. Trying again…';
      warning.textContent = 'This is how things stood at ' + clock.format(updatedAt) + '. ' + cause;
      warning.hidden = false;
    }
  }
})(document.querySelector('[data-live]'), document.querySelector('[data-stalled]'));
`;
