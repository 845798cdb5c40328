import { element, showMessage } from './dom';
import { endingOf, type Ending } from './endings';
import { versionPanel } from './paper/other-versions';
import type { Sitting } from './saving/sitting';
import { signOutButton } from './sign-out';

export const backLink = (): HTMLElement => element('a', { className: 'button', href: '#' }, 'Back to your papers');

export function versionsLeftOut({ otherVersions }: Ending): HTMLElement[] {
  const about = 'This one was not handed in. If you wanted it, show your teacher before you leave this page.';
  return otherVersions.map((version) => versionPanel(version, about));
}

export function showHandedIn(sitting: Sitting, signal: AbortSignal): void {
  let shown = '';
  const update = (): void => {
    const ending = endingOf(sitting);
    const { title, text } = ending;
    if (title + text === shown) return;
    shown = title + text;
    showMessage(title, text, ...(sitting.isOver ? [...versionsLeftOut(ending), backLink(), signOutButton()] : []));
  };
  sitting.addEventListener('change', update, { signal });
  update();
}
