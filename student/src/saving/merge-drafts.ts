import { LIMITS } from '@tracker/core/contract/limits';
import { diff3Merge } from 'node-diff3';

/** Each word carries the space before it, so that writing on leaves the last word unchanged. */
const wordsOf = (text: string): string[] => text.match(/\s*\S+|\s+$/g) ?? [];

function mergeChanges(base: string, theirs: string, mine: string): string | undefined {
  const regions = diff3Merge(wordsOf(theirs), wordsOf(base), wordsOf(mine));
  if (regions.some(({ conflict }) => conflict)) return undefined;
  const merged = regions.flatMap(({ ok = [] }) => ok).join('');
  return merged.length <= LIMITS.writingCharacters ? merged : undefined;
}

/** One text with both screens' changes to `base`, or undefined where only the child can choose. */
export function mergeDrafts(base: string | undefined, theirs: string, mine: string): string | undefined {
  const merged = base === undefined ? undefined : mergeChanges(base, theirs, mine);
  if (merged !== undefined) return merged;
  if (mine.includes(theirs)) return mine;
  return theirs.includes(mine) ? theirs : undefined;
}
