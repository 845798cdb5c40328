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

  function closeUnlessOwn({ type, target }: Event): void {
    const isChoosing = type === 'click' && target instanceof HTMLButtonElement;
    if (target !== toggle && (isChoosing || !panel.contains(target as Node))) setOpen(false);
  }

  for (const type of ['click', 'focusin']) document.addEventListener(type, closeUnlessOwn, { signal });
  panel.addEventListener('keydown', ({ key }) => {
    if (key !== 'Escape' || !isOpen()) return;
    setOpen(false);
    toggle.focus();
  });
  setOpen(false);
  return toggle;
}
