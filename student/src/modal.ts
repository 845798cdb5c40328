import { assign, element } from './dom';

export const MODAL_CLOSED = 'modalclosed';

export const isModalOpen = (): boolean => document.querySelector('.modal') !== null;

/** As `<dialog>`, which iPads before 15.4 lack. `content` is given the way to close it, and holds a button or more. */
export function showModal(title: string, content: (close: () => void) => (HTMLElement | false)[]): void {
  const [opener, behind] = [
    document.activeElement as HTMLElement | null,
    document.body.firstElementChild as HTMLElement,
  ];

  function close(): void {
    scrim.remove();
    assign(behind, { ariaHidden: null });
    opener?.focus();
    document.dispatchEvent(new Event(MODAL_CLOSED));
  }

  function keepFocusInside(event: KeyboardEvent): void {
    if (event.key === 'Escape') close();
    if (event.key !== 'Tab') return;
    event.preventDefault();
    const position = buttons.findIndex((each) => each === document.activeElement) + (event.shiftKey ? -1 : 1);
    buttons.at(position % buttons.length)?.focus();
  }

  const dialog = element(
    'div',
    { className: 'card', role: 'dialog', ariaModal: 'true', ariaLabel: title },
    element('h2', {}, title),
    ...content(close),
  );
  const buttons = [...dialog.querySelectorAll('button')];
  const scrim = element('div', { className: 'modal', tabIndex: -1, onkeydown: keepFocusInside }, dialog);
  document.body.append(scrim);
  buttons[0]?.focus();
  assign(behind, { ariaHidden: 'true' });
}
