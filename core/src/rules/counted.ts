/** A browser's first number in a locale loads that locale's data, which would hold up the app's first screen. */
const grouped = (count: number): string => (/^\d{1,3}$/.test(`${count}`) ? `${count}` : count.toLocaleString('en-AU'));

/** "1 mark", "1,200 marks". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${count === 1 ? one : many}`;
