import type { CodeReply } from '@tracker/core/contract/student';
import { ABANDONED_AFTER } from '@tracker/core/rules/activity';
import { MINUTE } from '@tracker/core/rules/time';
import { forgetSheets } from './copies';
import { forgetQuestions } from './question-stores';
import { currentSeat, keepSeat } from './seat';

// Computers are shared, so a child's token lives in this tab alone, leaves the address bar at once, and lapses.
// A child may ask their own computer to remember it; signing out, or another child's link, ends that.

const TOKEN = 'sit.token';
const TOUCHED_AT = 'sit.touchedAt';

export const addressPart = (name: 'token' | 'paper'): string | undefined =>
  new RegExp(`^#${name}=([\\w.-]+)`).exec(location.hash)?.[1];

const touch = (): void => sessionStorage.setItem(TOUCHED_AT, String(Date.now()));

function forgetRemembered(): void {
  localStorage.removeItem(TOKEN);
  forgetSheets(localStorage);
}

function forgetInTab(): Promise<void> {
  // A code puts nothing in the database, where the questions of someone's own link may be.
  const usedDatabase = currentSeat() === null;
  for (const key of Object.keys(sessionStorage)) if (key.startsWith('sit.')) sessionStorage.removeItem(key);
  return usedDatabase ? forgetQuestions() : Promise.resolve();
}

export const isRemembered = (): boolean => hasToken() && localStorage.getItem(TOKEN) === sessionStorage.getItem(TOKEN);

export function setRemembered(isOn: boolean): void {
  forgetRemembered();
  if (isOn) localStorage.setItem(TOKEN, sessionStorage.getItem(TOKEN) ?? '');
}

const hasLapsed = (): boolean =>
  hasToken() && !isRemembered() && Date.now() - Number(sessionStorage.getItem(TOUCHED_AT)) >= ABANDONED_AFTER;

export const hasToken = (): boolean => sessionStorage.getItem(TOKEN) !== null;

export const tokenHomes = (): Storage[] =>
  isRemembered() ? [sessionStorage, localStorage] : hasToken() ? [sessionStorage] : [];

/** Only the questions' removal needs waiting for. Unsent answers stay, for the child's next visit. */
export function forgetToken(): Promise<void> {
  if (isRemembered()) forgetRemembered();
  return forgetInTab();
}

export function keepPass(pass: CodeReply): void {
  sessionStorage.setItem(TOKEN, pass.token);
  keepSeat(pass);
  touch();
}

export function takeToken(): string | null {
  const given = addressPart('token') ?? (hasToken() ? null : localStorage.getItem(TOKEN));
  if (given && hasToken() && given !== sessionStorage.getItem(TOKEN)) void forgetInTab();
  if (given) {
    sessionStorage.setItem(TOKEN, given);
    touch();
    if (!isRemembered()) setRemembered(false);
  }
  if (addressPart('token')) history.replaceState(null, '', location.pathname);
  if (hasLapsed()) void forgetToken();
  return sessionStorage.getItem(TOKEN);
}

export function signOut(): void {
  document.body.replaceChildren();
  void forgetToken().then(() => location.replace(location.pathname));
}

export function signOutWhenUnattended(): void {
  for (const type of ['pointerdown', 'keydown', 'input', 'wheel']) {
    addEventListener(type, () => (hasLapsed() ? signOut() : hasToken() && touch()), { capture: true, passive: true });
  }
  setInterval(() => hasLapsed() && signOut(), MINUTE);
}
