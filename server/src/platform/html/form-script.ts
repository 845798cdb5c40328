/** After this, someone who stopped the page or is tired of waiting may send the form again. */
const HELD_MS = 15_000;

/**
 * Every page loads this. A second tap would abandon the first one's reply and show its own, which finds the work done
 * and refuses. The button is not disabled, since a disabled one loses the focus and leaves its value out.
 */
export const FORM_SCRIPT = `
const releaseForm = (form) => form.removeAttribute('aria-busy');
addEventListener('submit', (event) => {
  const form = event.target;
  if (form.getAttribute('method') !== 'post' || event.defaultPrevented) return;
  if (form.hasAttribute('aria-busy')) return event.preventDefault();
  form.setAttribute('aria-busy', 'true');
  setTimeout(releaseForm, ${HELD_MS}, form);
});
addEventListener('pageshow', ({ persisted }) => persisted && [...document.forms].forEach(releaseForm));
document.querySelector('[aria-invalid="true"]')?.focus();
`;
