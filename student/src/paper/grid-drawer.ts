import { assign, button } from '../dom';

/** A button that shows the number grid, for a paper whose passages take its room. */
export function gridDrawer(panel: HTMLElement, signal: AbortSignal): HTMLElement {
  const isOpen = (): boolean => panel.classList.contains('open');
  const setOpen = (open: boolean): void => {
    panel.classList.toggle('open', open);
    assign(toggle, { ariaExpanded: String(open) });
  };
  const toggle = button('Questions', 'secondary drawer-toggle', () => {
    setOpen(!isOpen());
    if (isOpen()) panel.querySelector<HTMLElement>('[aria-current]')?.focus();
  });

  function leave(): void {
    if (!isOpen()) return;
    setOpen(false);
    toggle.focus();
  }

  function closeFromOutside({ target }: Event): void {
    if (target !== toggle && !panel.contains(target as Node)) setOpen(false);
  }

  for (const type of ['click', 'focusin']) document.addEventListener(type, closeFromOutside, { signal });
  // Before the button acts, so that a dialog which it opens has somewhere to hand the focus back to.
  panel.addEventListener('click', ({ target }) => target instanceof HTMLButtonElement && leave(), { capture: true });
  panel.addEventListener('keydown', ({ key }) => key === 'Escape' && leave());
  setOpen(false);
  return toggle;
}
