import { button, element } from './dom';
import { signOut } from './link';
import { showModal } from './modal';
import { discard, holdsAnswers, listShelved } from './saving/shelf';
import { currentSeat, type Seat } from './seat';

function leaveNothing({ childId, trialId }: Seat): void {
  discard(listShelved(childId, trialId));
  signOut();
}

/** A college computer keeps nothing of the child's, so answers that have not been sent need a question first. */
function askToSignOut(): void {
  const seat = currentSeat();
  if (!seat) return signOut();
  if (!holdsAnswers(seat)) return leaveNothing(seat);
  showModal('Sign out now?', (close) => [
    element(
      'p',
      { className: 'caution' },
      'Some of your answers have not been sent yet. If you sign out, they are lost.',
    ),
    element('p', {}, 'Stay signed in, and tell your tutor. They will be sent when the connection is back.'),
    element(
      'div',
      { className: 'pair' },
      button('Stay signed in', '', close),
      button('Sign out and lose them', 'secondary', () => leaveNothing(seat)),
    ),
  ]);
}

export const signOutButton = (): HTMLElement => button('Sign out', 'secondary', askToSignOut);

/** The child is unlikely to come back to a college computer, where these answers would wait. */
export function askBeforeClosing(): void {
  addEventListener('beforeunload', (event) => {
    const seat = currentSeat();
    if (seat && holdsAnswers(seat)) event.preventDefault();
  });
}
