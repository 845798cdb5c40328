type Child = Node | string | false | null;

const present = (children: Child[]): (Node | string)[] => children.filter((child) => child !== false && child !== null);

/** Set as attributes, because older browsers do not reflect these properties. Null removes one. */
const ARIA = /^(role$|aria)/;

export function assign<Made extends HTMLElement>(node: Made, properties: Partial<Made>): Made {
  for (const [name, value] of Object.entries(properties)) {
    const attribute = name.replace('aria', 'aria-').toLowerCase();
    if (!ARIA.test(name)) Object.assign(node, { [name]: value });
    else if (value === null) node.removeAttribute(attribute);
    else node.setAttribute(attribute, String(value));
  }
  return node;
}

/** Strings become text nodes, so nothing that a person typed is ever read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const made = assign(document.createElement(tag), properties);
  made.append(...present(children));
  return made;
}

/** Only for the question renderer's markup, which is one element. */
export const fromHtml = (innerHTML: string): HTMLElement => element('div', { innerHTML }).firstChild as HTMLElement;

export const button = (label: string, className: string, onclick: () => void): HTMLButtonElement =>
  element('button', { type: 'button', className, onclick }, label);

/** Rewriting the same words would make a screen reader say them again. */
export function setText(node: Node, text: string): void {
  if (node.textContent !== text) node.textContent = text;
}

/** Draws again only for new data, so that a refresh takes nobody's focus. */
export function redrawn<Data>(node: HTMLElement, draw: (data: Data) => Child[]): (data: Data) => void {
  let drawn: string | undefined;
  return (data) => {
    if (JSON.stringify([data]) === drawn) return;
    drawn = JSON.stringify([data]);
    node.replaceChildren(...present(draw(data)));
  };
}

export function showScreen(title: string, screen: HTMLElement): void {
  document.title = `${title} – Test Tracker`;
  document.body.replaceChildren(screen);
}

/** One card in the middle of the page. */
export function showMessage(title: string, text: string, ...actions: Child[]): void {
  const heading = element('h1', { tabIndex: -1 }, title);
  const card = element('div', { className: 'card message' }, heading, element('p', {}, text), ...actions);
  showScreen(
    title,
    element('main', { className: 'narrow' }, element('p', { className: 'brand' }, 'Test Tracker'), card),
  );
  heading.focus();
}

export function every(milliseconds: number, signal: AbortSignal, run: () => void): void {
  const timer = setInterval(run, milliseconds);
  signal.addEventListener('abort', () => clearInterval(timer));
}
