/** A name or title may hold a line break or a control character, which has no place in a header or a calendar. */
export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');
