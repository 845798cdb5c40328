import type { CodeReply } from '@tracker/core/contract/student';
import { redeemCode } from './api';
import { codeRefusal } from './code-refusal';
import { assign, element, setText, showMessage } from './dom';

function codeForm(onSignedIn: (pass: CodeReply) => void): HTMLElement {
  const field = element('input', { id: 'code', className: 'code', autocomplete: 'off', spellcheck: false });
  const fault = element('p', { id: 'code-fault', className: 'error', role: 'alert' });
  const attributes = { autocapitalize: 'characters', autocorrect: 'off', 'aria-describedby': fault.id };
  for (const [name, value] of Object.entries(attributes)) field.setAttribute(name, value);
  const form = element(
    'form',
    { className: 'code-form' },
    element('h2', {}, 'Sitting a trial at the college?'),
    element(
      'div',
      { className: 'field' },
      element('label', { htmlFor: field.id }, 'Code from your tutor'),
      field,
      fault,
    ),
    element('button', {}, 'Sign in'),
  );

  function say(problem: string): void {
    setText(fault, problem);
    assign(field, { ariaInvalid: problem ? 'true' : null });
  }

  function refuse(error: unknown): void {
    assign(form, { ariaBusy: null });
    say(codeRefusal(error));
    field.focus();
  }

  form.onsubmit = (event) => {
    event.preventDefault();
    if (form.hasAttribute('aria-busy')) return;
    say('');
    assign(form, { ariaBusy: 'true' });
    redeemCode(location.origin, field.value).then(onSignedIn, refuse);
  };
  return form;
}

export function showSignIn(onSignedIn: (pass: CodeReply) => void): void {
  const how = 'To see your papers, open the link or scan the QR code that your teacher gave you.';
  showMessage('Open your own link', how, codeForm(onSignedIn));
}
