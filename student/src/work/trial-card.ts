import type { ChildTrial, TrialPaper } from '@tracker/core/contract/trials';
import { element, redrawn, setText } from '../dom';
import { paperFacts } from '../words';
import { startButton, type Start } from './start-button';
import { extraTimeText, stageAt, type PaperState } from './trial-stage';

const BADGES: Partial<Record<PaperState, [text: string, tone: string]>> = {
  later: ['Later', 'quiet'],
  done: ['Handed in', 'done'],
  missed: ['Missed', 'late'],
};

export interface TrialCard {
  node: HTMLElement;
  show(trial: ChildTrial, now: number): void;
}

function paperRow(paper: TrialPaper, slot: number, state: PaperState, start: Start): HTMLElement {
  const fault = element('p', { className: 'error', role: 'alert' });
  const facts = element('p', { className: 'hint' }, paperFacts(paper));
  const [text, tone] = BADGES[state] ?? [];
  const end = text
    ? element('span', { className: `badge ${tone}` }, text)
    : Object.assign(startButton(paper, start, fault), { disabled: state === 'waiting' });
  const position = element('span', { className: 'position' }, String(slot + 1));
  const about = element('div', {}, element('h3', {}, paper.title), facts, fault);
  return element('li', { className: state === 'done' ? 'done' : '' }, position, about, end);
}

export function trialCard(start: Start): TrialCard {
  const title = element('h2', {});
  const headline = element('p', { className: 'headline' });
  const detail = element('p', {});
  const extra = element('p', { className: 'extra' });
  const [label, digits] = [element('span', {}), element('b', {})];
  const clock = element('p', { className: 'countdown', role: 'timer' }, label, ' ', digits);
  const words = element('div', {}, title, element('div', { role: 'status' }, headline, detail, extra));
  const list = element('ol', {});
  const showRows = redrawn<[TrialPaper[], PaperState[]]>(list, ([papers, states]) =>
    papers.map((paper, slot) => paperRow(paper, slot, states[slot] ?? 'later', start)),
  );
  return {
    node: element(
      'section',
      { className: 'card trial' },
      element('div', { className: 'trial-top' }, words, clock),
      list,
    ),
    show(trial, now) {
      const stage = stageAt(trial, now);
      setText(title, trial.title);
      setText(headline, stage.headline);
      setText(detail, stage.detail);
      setText(extra, stage.kind === 'done' ? '' : extraTimeText(trial));
      setText(label, stage.countdown?.label ?? '');
      setText(digits, stage.countdown?.text ?? '');
      clock.hidden = !stage.countdown;
      showRows([trial.papers, stage.states]);
    },
  };
}
