const STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1, ArrowLeft: -1, ArrowRight: 1 };
/** In pixels, about what a browser scrolls. */
const LINE = 40;

const canScroll = (node: Element): boolean =>
  node.scrollHeight > node.clientHeight && getComputedStyle(node).overflowY === 'auto';

const openPassage = (): Element | undefined => [...document.querySelectorAll('.passage')].find(canScroll);

function scrollerAround(node: Element | null): Element | null | undefined {
  return node && (canScroll(node) ? node : scrollerAround(node.parentElement));
}

/**
 * A browser's arrow keys choose the next radio button, so a child who clicks an answer and scrolls on would change it.
 * Here they never choose. After a click, up and down scroll. After Tab, they move among the choices, and Space or
 * Enter chooses.
 */
export function tameArrowKeys(signal: AbortSignal): void {
  let isByKeyboard = false;

  function onKey(event: KeyboardEvent): void {
    const { key, target } = event;
    if (key === 'Tab' || key === 'Enter') isByKeyboard = true;
    if (!(target instanceof HTMLInputElement && target.type === 'radio')) return;
    const group = target.closest('.choices');
    if (key === 'Enter' && group) {
      event.preventDefault();
      target.click();
    }

    const step = STEPS[key];
    const isVertical = key === 'ArrowUp' || key === 'ArrowDown';
    // Left and right change the extract, as tabs do.
    if (!step || (!group && !isVertical)) return;
    event.preventDefault();
    const inputs = [...(group?.querySelectorAll('input') ?? [])];
    const neighbour = inputs[inputs.indexOf(target) + step];
    if (neighbour && (isByKeyboard || !isVertical)) neighbour.focus();
    else if (isVertical) (scrollerAround(group) ?? openPassage() ?? window).scrollBy(0, step * LINE);
  }

  addEventListener('keydown', onKey, { signal });
  addEventListener('pointerdown', () => (isByKeyboard = false), { signal });
}
