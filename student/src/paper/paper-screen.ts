import type { WholePaper } from '@tracker/core/contract/student';
import { button, element, setText, showScreen } from '../dom';
import type { OpenPaper } from '../papers';
import type { SaveState } from '../saving/sitting';
import { otherVersionText } from '../words';
import { tameArrowKeys } from './arrow-keys';
import { confirmSubmit } from './confirm-submit';
import { gridDrawer } from './grid-drawer';
import { passagePane, type PassagePane } from './passage-pane';
import { questionCard, type QuestionCard } from './question-card';
import { questionGrid } from './question-grid';
import { reminderStrip } from './reminder-strip';
import { timer } from './timer';
import { watchPresence } from './watch-presence';

const SAVE_WARNINGS: Partial<Record<SaveState, string>> = {
  offline: 'No connection. Keep going: your answers are kept here and will be sent later.',
  offline_unkept: 'Your latest answers have not been sent yet. Keep this page open until they are.',
  refused: 'Your latest answers are kept here, but could not be sent. Please tell your teacher.',
  full: 'Your answers are kept here and will be sent when you submit.',
};

/** Runs until `signal` aborts. */
export function showPaper({ sitting, heartbeat, loader }: OpenPaper, signal: AbortSignal, onSealed: () => void): void {
  const { title, questionCount } = sitting.sheet.paper;
  let index = sitting.currentIndex || 1;
  let card: QuestionCard | undefined;
  let paper: WholePaper | undefined;
  let passages: PassagePane | undefined;

  const askToSubmit = (): void => confirmSubmit(sitting);
  const previous = button('Previous', 'secondary', () => open(index - 1));
  const next = button('Next', '', () => (index < questionCount ? open(index + 1) : askToSubmit()));
  const grid = questionGrid(questionCount, open);
  const saved = element('span', { className: 'saved' });
  const warning = element('p', { className: 'warning', role: 'status' });
  const waiting = element('p', { className: 'card waiting', role: 'status' }, 'Loading the paper…');
  const stage = element('div', { className: 'stage' }, waiting);
  const side = element('div', { className: 'card side' }, grid.node, button('Submit paper', 'secondary', askToSubmit));
  const body = element('main', {}, element('div', { className: 'panes' }, stage, side));

  function update(): void {
    const { saveState, answersRefused } = sitting;
    card?.update();
    passages?.update(index);
    grid.show(sitting.answers, index);
    setText(saved, { saved: 'Saved', saving: 'Saving…' }[saveState as string] ?? 'Not sent yet');
    const refusal = answersRefused > 0 ? 'An answer could not be saved. Please tell your teacher.' : '';
    setText(warning, SAVE_WARNINGS[saveState] ?? (refusal || otherVersionText(sitting.otherVersions)));
  }

  function showQuestion(): void {
    const question = paper?.questions[index - 1];
    card = question && questionCard(sitting, question, index);
    stage.replaceChildren(card?.node ?? waiting);
    previous.disabled = index === 1;
    setText(next, index < questionCount ? 'Next' : 'Finish');
    update();
  }

  function bringIntoSight(): void {
    for (const scroller of [body, window]) scroller.scrollTo(0, 0);
    passages?.turnTo(index);
    card?.heading.focus({ preventScroll: true });
    // For a screen too small to hold the passage and the question together.
    card?.heading.scrollIntoView({ block: 'nearest' });
  }

  function makeCurrent(chosen: number): void {
    index = chosen;
    showQuestion();
    sitting.record({ type: 'question_view', questionIndex: index });
  }

  function open(chosen: number): void {
    makeCurrent(chosen);
    bringIntoSight();
  }

  function begin(loaded: WholePaper): void {
    if (signal.aborted) return;
    paper = loaded;
    if (paper.passages.length > 0) {
      passages = passagePane(paper, sitting, (gap) => gap === index || makeCurrent(gap));
      stage.before(passages.node);
      previous.before(gridDrawer(side, signal));
      screen.classList.add('reading');
    }
    showQuestion();
    bringIntoSight();
    // Not before, or a paper that cannot be opened would have its clock started again.
    watchPresence(sitting.presence, () => index, signal);
  }

  const { pill, notice } = timer(sitting, signal);
  const back = element('a', { className: 'back', href: '#', ariaLabel: 'Back to your papers' });
  const heading = element('div', { className: 'paper-title' }, element('h1', {}, title), saved);
  const header = element(
    'header',
    {},
    element('div', { className: 'bar' }, back, heading, pill),
    reminderStrip(heartbeat, notice, signal),
  );
  const footer = element('footer', {}, warning, element('div', { className: 'pair' }, previous, next));
  const screen = element('div', { className: questionCount === 1 ? 'paper single' : 'paper' }, header, body, footer);
  showScreen(title, screen);

  sitting.addEventListener('change', update, { signal });
  showQuestion();
  loader.images.watch(body, signal);
  loader
    .get({ signal, onSealed, onFailure: () => setText(waiting, 'The paper will appear when the connection is back.') })
    .then(begin, () => setText(waiting, 'This paper could not be opened. Please tell your teacher.'));
  tameArrowKeys(signal);
}
