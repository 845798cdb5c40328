import type { WholePaper } from '@tracker/core/contract/student';
import { gapContent } from '@tracker/core/design/question-html';
import { assign, element } from '../dom';
import type { Sitting } from '../saving/sitting';
import { choiceRows } from './answer-fields';

export interface Gaps {
  /** Returns the current question's gap, if it is here. */
  show(currentIndex: number): HTMLElement | undefined;
}

/**
 * Makes each gap under `root` a drop-down. It is not a `<select>`, which cuts a long sentence short, cannot draw a
 * formula, and changes its answer at an arrow key.
 */
export function dropDownGaps(
  root: HTMLElement,
  paper: WholePaper,
  sitting: Sitting,
  visit: (index: number) => void,
): Gaps {
  const gaps = [...root.querySelectorAll<HTMLElement>('.gap')].map((node) => {
    const index = Number(node.dataset.gap);
    return { node, index, choices: paper.questions[index - 1]?.choices ?? [], shown: '' };
  });
  let closeMenu: (() => void) | undefined;

  function openMenu({ node, index, choices }: (typeof gaps)[number], isByKeyboard: boolean): void {
    const listening = new AbortController();
    const leave = (): void => {
      closeMenu?.();
      node.focus();
    };
    const rows = choiceRows(choices, `gap-${index}`, (chosenKey) => {
      sitting.record({ type: 'answer', questionIndex: index, chosenKey });
    });
    rows.show(sitting.answers[index - 1]?.chosenKey ?? null);
    assign(rows.node, { ariaLabel: `Choices for gap ${index}` });
    const menu = element('div', { className: 'gap-menu' }, rows.node);
    // Once the click has run its course, since a radio button that has left the page reports no change.
    menu.addEventListener('click', ({ target }) => target instanceof HTMLInputElement && setTimeout(leave));
    menu.addEventListener('keydown', ({ key }) => key === 'Escape' && leave());
    closeMenu = () => {
      closeMenu = undefined;
      listening.abort();
      menu.remove();
      assign(node, { ariaExpanded: 'false' });
    };
    for (const type of ['click', 'focusin']) {
      const closeFromOutside = ({ target }: Event): void => {
        const isOwn = [menu, node].some((own) => own.contains(target as Node));
        // Dragging the passage's scroll bar focuses it.
        if (!isOwn && (type === 'click' || !(target as Node).contains(menu))) closeMenu?.();
      };
      document.addEventListener(type, closeFromOutside, { signal: listening.signal });
    }
    node.after(menu);
    assign(node, { ariaExpanded: 'true' });
    (isByKeyboard ? rows.entry() : rows.node).focus({ preventScroll: true });
    menu.scrollIntoView({ block: 'nearest' });
  }

  for (const gap of gaps) {
    const toggle = (isByKeyboard: boolean): void => {
      const wasOpen = gap.node.getAttribute('aria-expanded') === 'true';
      closeMenu?.();
      visit(gap.index);
      if (!wasOpen) openMenu(gap, isByKeyboard);
    };
    // A span, because a button's words cannot wrap with the passage's.
    assign(gap.node, {
      role: 'button',
      tabIndex: 0,
      ariaExpanded: 'false',
      onfocus: () => visit(gap.index),
      onclick: () => toggle(false),
      onkeydown(event) {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        toggle(true);
      },
    });
  }

  return {
    show(currentIndex) {
      const { answers } = sitting;
      for (const gap of gaps) {
        const { node, index, choices } = gap;
        const chosen = choices.find(({ key }) => key === answers[index - 1]?.chosenKey);
        const content = gapContent(index, chosen?.html);
        if (content !== gap.shown) node.innerHTML = gap.shown = content;
        assign(node, {
          className: index === currentIndex ? 'gap current' : chosen ? 'gap picked' : 'gap',
          ariaLabel: `Gap ${index}: ${chosen ? `${chosen.key}, ${node.lastChild?.textContent}` : 'not answered'}`,
        });
      }
      return gaps.find(({ index }) => index === currentIndex)?.node;
    },
  };
}
