import { countWords } from '@tracker/core/rules/activity';
import { counted } from '@tracker/core/rules/counted';
import { button, element } from '../dom';
import type { OtherVersion } from '../saving/reconcile';
import type { Sitting } from '../saving/sitting';

export function versionPanel({ text }: OtherVersion, about: string, ...actions: HTMLElement[]): HTMLElement {
  return element(
    'div',
    { className: 'other-version', role: 'group', ariaLabel: 'Other version' },
    element('p', {}, element('b', {}, `Other version, ${counted(countWords(text), 'word')}. `), about),
    element('blockquote', { tabIndex: 0 }, text),
    ...actions,
  );
}

/** Offers, one at a time, the writing for this question that could not be merged with what stands. */
export function versionOffer(sitting: Sitting, questionIndex: number): { node: HTMLElement; update(): void } {
  const node = element('div', {});
  let shown: OtherVersion | undefined;

  function offer(version: OtherVersion): HTMLElement {
    const settle = (isChosen: boolean) => (): void => {
      sitting.settle(version, isChosen);
      document.getElementById('writing')?.focus();
    };
    const keep = button('Keep the one above', 'secondary', settle(false));
    const use = button('Use this one instead', 'secondary', settle(true));
    const about = 'You wrote on two screens. Which one do you want? You can copy words from here first.';
    return versionPanel(version, about, element('div', { className: 'pair' }, keep, use));
  }

  return {
    node,
    update() {
      const version = sitting.otherVersions.find((each) => each.questionIndex === questionIndex);
      if (version !== shown) node.replaceChildren(version ? offer(version) : '');
      shown = version;
    },
  };
}
