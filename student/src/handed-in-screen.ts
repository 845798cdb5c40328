import { counted } from '@tracker/core/rules/counted';
import { button, element, showMessage } from './dom';
import { signOut } from './link';
import { versionPanel } from './paper/other-versions';
import type { Sitting } from './saving/sitting';

function wordsFor({ sheet, saveState, answersRefused }: Sitting): [title: string, text: string] {
  if (sheet.submitted) {
    const missed = `${counted(answersRefused, 'change')} made on this screen could not be counted. Please tell your teacher.`;
    return ['Paper submitted', answersRefused > 0 ? missed : `Well done. “${sheet.paper.title}” has been handed in.`];
  }
  if (saveState === 'saving') return ['Handing in…', 'This only takes a moment.'];
  if (saveState === 'refused') return ['Not handed in yet', 'Your answers are kept here. Please tell your teacher.'];
  return [
    'Not handed in yet',
    'There is no connection. Keep this page open, and your paper will be sent when it is back.',
  ];
}

/** Says "submitted" only once the server has said so. */
export function showHandedIn(sitting: Sitting, signal: AbortSignal): void {
  let shown = '';
  const update = (): void => {
    const [title, text] = wordsFor(sitting);
    if (text === shown) return;
    shown = text;
    const back = element('a', { className: 'button', href: '#' }, 'Back to your papers');
    const about = 'This one was not handed in. If you wanted it, show your teacher before you leave this page.';
    const versions = sitting.otherVersions.map((version) => versionPanel(version, about));
    const actions = [...versions, back, button('Sign out', 'secondary', signOut)];
    showMessage(title, text, ...(sitting.sheet.submitted ? actions : []));
  };
  sitting.addEventListener('change', update, { signal });
  update();
}
