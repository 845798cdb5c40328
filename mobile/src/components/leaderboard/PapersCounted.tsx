import type { Breakdown, UnsatPaper } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import { fromHundredths, toHundredths } from '@tracker/core/rules/marking';
import { progressFigures } from '@tracker/core/rules/progress';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Decoration } from '@/components/ui/Decoration';
import { Text } from '@/components/ui/Text';

import { canStillCount, figure } from './wording';

/** Past this many, a segment for each paper would be thinner than the gaps between them. */
const MOST_SEGMENTS = 30;
const MOST_NAMED = 2;

function stillOpenText(open: readonly UnsatPaper[]): string {
  const marks = fromHundredths(open.reduce((total, { maxScore }) => total + toHundredths(maxScore), 0));
  const titles = open.slice(0, MOST_NAMED).map(({ title }) => title);
  const named =
    open.length > MOST_NAMED ? `${titles.join(', ')} and ${open.length - MOST_NAMED} more` : titles.join(' and ');
  return `${named} can still add up to ${counted(marks, 'mark')}.`;
}

/** The term's score is a sum, so a rank says little without how many papers are in it. */
export function PapersCounted({ breakdown: { papers, unsat } }: { breakdown: Breakdown }): ReactNode {
  const marked = papers.filter(({ status }) => status === 'counted');
  const open = unsat.filter(canStillCount);
  const withStatus = (status: string): number => [...papers, ...unsat].filter((each) => each.status === status).length;
  const parts = [
    { count: marked.length, label: 'counted', look: 'bg-accent-fill' },
    { count: withStatus('awaiting_marking'), label: 'awaiting a mark', look: 'bg-warning-fill' },
    { count: withStatus('awaiting_results'), label: 'awaiting trial results', look: 'bg-warning-fill' },
    { count: open.length, label: 'can still be sat', look: 'border border-accent-fill bg-accent-tint' },
    { count: withStatus('sat_later'), label: 'sat after the term', look: 'bg-neutral-fill' },
    { count: withStatus('missed'), label: 'not sat', look: 'bg-neutral-fill' },
  ].filter(({ count }) => count > 0);
  const total = parts.reduce((sum, { count }) => sum + count, 0);
  if (total === 0) return null;

  const { average } = progressFigures(marked);
  const isWhole = marked.length === total;
  const segments =
    total > MOST_SEGMENTS
      ? parts
      : parts.flatMap((part) => Array.from({ length: part.count }, () => ({ ...part, count: 1 })));
  return (
    <View className="gap-2 rounded-row bg-page p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold" tabular>
          {isWhole ? counted(total, 'paper') : `${figure(marked.length)} of ${counted(total, 'paper')}`} counted
        </Text>
        {average !== null && (
          <Text color="secondary" tabular>
            Averaging {average}%
          </Text>
        )}
      </View>
      {!isWhole && (
        <>
          <Decoration className="flex-row gap-0.5">
            {segments.map(({ count, look }, slot) => (
              <View key={slot} className={clsx('h-2.5 basis-0 rounded-bar', look)} style={{ flexGrow: count }} />
            ))}
          </Decoration>
          <View className="flex-row flex-wrap gap-x-3 gap-y-1">
            {parts.slice(marked.length > 0 ? 1 : 0).map(({ count, label, look }) => (
              <View key={label} className="flex-row items-center gap-1.5">
                <View className={clsx('h-2.5 w-2.5 rounded-bar', look)} />
                <Text variant="caption" color="secondary" tabular>
                  {figure(count)} {label}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
      {open.length > 0 && <Text color="secondary">{stillOpenText(open)}</Text>}
    </View>
  );
}
