import type { ColorName } from '@tracker/core/design/tokens';
import { loadOf, type AgendaDay, type AgendaTask, type Arrangement } from '@tracker/core/rules/homework-agenda';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/children/ChildAvatar';
import { Text } from '@/components/ui/Text';
import { useSittings } from '@/hooks/sittings';

import { stateLooks } from './looks';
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
  place: keyof Arrangement;
  picked: boolean;
  stuck: boolean;
}

export function DayHead({ day: { date, tasks }, today, place, picked, stuck }: DayHeadProps): ReactNode {
  const sittings = useSittings().data;
  const secondsUsed = (task: AgendaTask): number =>
    sittings?.find(({ attemptId }) => attemptId === task.attemptId)?.elapsedSeconds ?? 0;
  const name = place === 'overdue' || place === 'missed' ? stateLooks[place].label : nearDay(date, today);
  return (
    <Head
      title={name ?? longDate(date, today)}
      aside={name && shortDate(date, today)}
      detail={tasks.length > 0 && loadText(loadOf(tasks, secondsUsed))}
      color={place === 'overdue' ? 'danger' : picked ? 'accent' : undefined}
      stuck={stuck}
    />
  );
}

export function PastHead({ tasks, stuck }: { tasks: AgendaTask[]; stuck: boolean }): ReactNode {
  return <Head title="Past work" detail={tasks.length > 0 && loadText(loadOf(tasks))} stuck={stuck} />;
}

/** Stands over one child's rows within a day. */
export function ChildHead({ firstName }: { firstName: string }): ReactNode {
  return (
    <View testID="child-head" className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <ChildAvatar firstName={firstName} size={24} />
      <Text role="heading" aria-level={3} variant="label" numberOfLines={1} className="shrink">
        {firstName}
      </Text>
    </View>
  );
}
