import type { Passage } from '@tracker/core/contract/question';
import type { WholePaper } from '@tracker/core/contract/student';
import { passagesHtml } from '@tracker/core/design/question-html';
import { element } from '../dom';
import type { Sitting } from '../saving/sitting';
import { dropDownGaps, type Gaps } from './gaps';

export interface PassagePane {
  node: HTMLElement;
  /** Shows this question's passages where the child left them, or else at its gap. */
  turnTo(index: number): void;
  update(currentIndex: number): void;
}

export function passagePane(paper: WholePaper, sitting: Sitting, visitGap: (index: number) => void): PassagePane {
  const node = element('div', { className: 'card passage-pane' });
  /** By passage: a browser forgets how far a hidden one was scrolled. */
  const places = new Map<string, number>();
  /** By set of extracts. */
  const openTabs = new Map<string, number>();
  let shownSet = '';
  let gaps: Gaps | undefined;

  const panels = (): HTMLElement[] => [...node.querySelectorAll<HTMLElement>('.passage')];
  const tabs = (): HTMLInputElement[] => [...node.querySelectorAll<HTMLInputElement>('.passages > input')];

  function notePlaces(): void {
    for (const { clientHeight, dataset, scrollTop } of panels())
      if (clientHeight > 0) places.set(dataset.passage ?? '', scrollTop);
  }

  function openTab(slot: number): void {
    openTabs.set(shownSet, slot);
    const [tab, panel] = [tabs()[slot], panels()[slot]];
    if (tab) tab.checked = true;
    panel?.scrollTo(0, places.get(panel.dataset.passage ?? '') ?? 0);
  }

  function draw(passages: Passage[]): void {
    node.innerHTML = passagesHtml(passages, 'extract');
    node.hidden = passages.length === 0;
    for (const [slot, panel] of panels().entries()) panel.dataset.passage = passages[slot]?.id;
    for (const [slot, tab] of tabs().entries()) tab.onchange = () => openTab(slot);
    gaps = dropDownGaps(node, paper, sitting, visitGap);
    openTab(openTabs.get(shownSet) ?? 0);
  }

  node.hidden = true;
  node.addEventListener('scroll', notePlaces, { capture: true, passive: true });
  return {
    node,
    turnTo(index) {
      const ids = paper.questions[index - 1]?.passageIds ?? [];
      notePlaces();
      if (ids.join() !== shownSet) {
        shownSet = ids.join();
        draw(ids.flatMap((id) => paper.passages.filter((passage) => passage.id === id)));
      }
      const gap = gaps?.show(index);
      if (!gap) return;
      openTab(panels().findIndex((panel) => panel.contains(gap)));
      gap.scrollIntoView({ block: 'nearest' });
    },
    update: (currentIndex) => void gaps?.show(currentIndex),
  };
}
