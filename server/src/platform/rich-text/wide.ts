/** Opens the box of what cannot wrap, and so may scroll. It takes focus, so that a keyboard can scroll it. */
export const WIDE_BLOCK = '<div class="wide" tabindex="0">';

/** The same within a line or a choice, where it is no stop for the Tab key. */
export const wideInline = (html: string): string => `<span class="wide">${html}</span>`;
