import type { ChoiceKey } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import type { SheetAnswer, StudentQuestion } from '@tracker/core/contract/student';
import { countWords } from '@tracker/core/rules/activity';
import { counted } from '@tracker/core/rules/counted';
import { button, element, setText } from '../dom';

export interface AnswerField {
  node: HTMLElement;
  show(answer: SheetAnswer): void;
}

export function choiceField(choices: StudentQuestion['choices'], choose: (key: ChoiceKey | null) => void): AnswerField {
  const rows = choices.map(({ key, html }) => {
    const input = element('input', { type: 'radio', name: 'choice', value: key, onchange: () => choose(key) });
    const text = element('span', { className: 'rich', innerHTML: html });
    return { input, label: element('label', { className: 'choice' }, element('b', {}, key), ' ', text, input) };
  });
  const clear = button('Clear my answer', 'clear', () => {
    rows[0]?.input.focus({ preventScroll: true });
    choose(null);
  });
  const group = element('div', { role: 'radiogroup', ariaLabel: 'Choices' }, ...rows.map(({ label }) => label));
  return {
    node: element('div', {}, group, clear),
    show({ chosenKey }) {
      for (const { input } of rows) input.checked = input.value === chosenKey;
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

export function writingField(write: (text: string) => void): AnswerField {
  const box = element('textarea', {
    id: 'writing',
    maxLength: LIMITS.writingCharacters,
    // The real test offers no help with spelling, and some browsers send the text away to check it.
    spellcheck: false,
    autocomplete: 'off',
    oninput: () => write(box.value.replaceAll('\0', '')),
  });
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
