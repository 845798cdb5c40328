import type { ChoiceKey } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import type { ShownQuestion } from '@tracker/core/contract/question';
import type { SheetAnswer } from '@tracker/core/contract/student';
import { choiceInputsHtml } from '@tracker/core/design/question-html';
import { countWords } from '@tracker/core/rules/activity';
import { counted } from '@tracker/core/rules/counted';
import { assign, button, element, fromHtml, setText } from '../dom';

export interface AnswerField {
  node: HTMLElement;
  show(answer: SheetAnswer): void;
}

interface ChoiceRows {
  node: HTMLElement;
  /** Where the keyboard comes in. */
  entry(): HTMLElement;
  show(chosenKey: ChoiceKey | null): void;
}

export function choiceRows(
  choices: ShownQuestion['choices'],
  name: string,
  choose: (key: ChoiceKey) => void,
): ChoiceRows {
  const node = assign(fromHtml(choiceInputsHtml(choices, name)), { tabIndex: -1 });
  const inputs = [...node.querySelectorAll('input')];
  for (const input of inputs) input.onchange = () => choose(input.value as ChoiceKey);
  return {
    node,
    entry: () => inputs.find(({ checked }) => checked) ?? inputs[0] ?? node,
    show(chosenKey) {
      for (const input of inputs) {
        input.checked = input.value === chosenKey;
        input.parentElement?.classList.toggle('picked', input.checked);
      }
    },
  };
}

export function choiceField(choices: ShownQuestion['choices'], choose: (key: ChoiceKey | null) => void): AnswerField {
  const rows = choiceRows(choices, 'choice', choose);
  const clear = button('Clear my answer', 'clear', () => {
    rows.node.focus({ preventScroll: true });
    choose(null);
  });
  return {
    node: element('div', {}, rows.node, clear),
    show({ chosenKey }) {
      rows.show(chosenKey);
      clear.disabled = chosenKey === null;
    },
  };
}

/** Another screen's change must not throw the child's caret to the end. */
function replaceText(box: HTMLTextAreaElement, text: string): void {
  const { value, selectionStart: caret } = box;
  const place = text.startsWith(value.slice(0, caret)) ? caret : Math.max(0, caret + text.length - value.length);
  box.value = text;
  if (value !== '') box.setSelectionRange(place, place);
}

/** The real test offers no help with spelling, and some browsers send the text away to check it. */
const NO_HELP = {
  spellcheck: 'false',
  autocomplete: 'off',
  autocorrect: 'off',
  autocapitalize: 'off',
  writingsuggestions: 'false',
};

export function writingField(write: (text: string) => void): AnswerField {
  const box = element('textarea', {
    id: 'writing',
    maxLength: LIMITS.writingCharacters,
    oninput: () => write(box.value.replaceAll('\0', '')),
  });
  for (const [name, value] of Object.entries(NO_HELP)) box.setAttribute(name, value);
  const count = element('p', { className: 'hint' });
  return {
    node: element('div', {}, element('label', { htmlFor: box.id }, 'Your writing'), box, count),
    show({ writtenText }) {
      // The server keeps a blank draft as none, which must not take away the spaces that a child begins with.
      if (box.value.trim() !== writtenText.trim()) replaceText(box, writtenText);
      const isFull = writtenText.length >= LIMITS.writingCharacters;
      setText(count, counted(countWords(writtenText), 'word') + (isFull ? '. There is no room for more.' : ''));
    },
  };
}
