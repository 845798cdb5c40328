import { escapeHtml } from '../rich-text/markdown';

/** Markup that is safe to send. Construct one directly only from our own renderers' output. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  return content || content === 0 ? escapeHtml(String(content)) : '';
}

/** A template whose values stay text unless they are themselves `Html`. Attributes take double quotes. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(parts.map((part, position) => part + toMarkup(values[position])).join(''));
