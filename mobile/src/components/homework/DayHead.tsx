import type { ColorName } from '@tracker/core/design/tokens';
import { loadOf, type AgendaDay, type AgendaTask } from '@tracker/core/rules/homework-agenda';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSittings } from '@/hooks/sittings';

import { loadText, longDate, nearDay, shortDate } from './wording';

interface HeadProps {
  title: string;
  /** Follows the title, more quietly. */
  aside?: string;
  detail: string | false;
  color?: ColorName;
  /** The copy that sticks to the top, which a screen reader has no need to meet twice. */
  stuck: boolean;
}

function Head({ title, aside, detail, color, stuck }: HeadProps): ReactNode {
  return (
    <View aria-hidden={stuck} testID={stuck ? 'stuck-head' : 'head'} className="bg-page px-4 pb-2 pt-3">
      <Text role="heading" aria-level={2} variant="section" color={color} maxFontSizeMultiplier={1.5}>
        {title}
        {aside !== undefined && (
          <Text weight="semibold" color={color ?? 'secondary'} maxFontSizeMultiplier={1.5}>
            {` · ${aside}`}
          </Text>
        )}
      </Text>
      {detail && (
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface DayHeadProps {
  day: AgendaDay;
  today: string;
  overdue: boolean;
  picked: boolean;
  stuck: boolean;
}

export function DayHead({ day: { date, tasks }, today, overdue, picked, stuck }: DayHeadProps): ReactNode {
  const sittings = useSittings().data;
  const secondsUsed = (task: AgendaTask): number =>
    sittings?.find(({ attemptId }) => attemptId === task.attemptId)?.elapsedSeconds ?? 0;
  const name = overdue ? 'Overdue' : nearDay(date, today);
  return (
    <Head
      title={name ?? longDate(date, today)}
      aside={name && shortDate(date, today)}
      detail={tasks.length > 0 && loadText(loadOf(tasks, secondsUsed))}
      color={overdue ? 'danger' : picked ? 'accent' : undefined}
      stuck={stuck}
    />
  );
}

export function PastHead({ tasks, stuck }: { tasks: AgendaTask[]; stuck: boolean }): ReactNode {
  return <Head title="Past work" detail={tasks.length > 0 && loadText(loadOf(tasks))} stuck={stuck} />;
}
