import type { Tone } from '@tracker/core/design/tokens';
import { counted } from '@tracker/core/rules/counted';
import { inGroups, type AgendaTask, type Dues } from '@tracker/core/rules/homework-agenda';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countsText, headline } from '@/components/homework/wording';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import { showTogether } from '@/hooks/activeChild';
import { hasWork, type HomeworkSummary } from '@/hooks/homework';

import { LinkCard } from './LinkCard';

const TASKS_NAMED = 3;

const GROUPS = [
  { name: 'overdue', label: 'Overdue', tone: 'danger' },
  { name: 'today', label: 'Today', tone: 'warning' },
  { name: 'tomorrow', label: 'Tomorrow', tone: 'info' },
] as const;

/** The card counts one child's work, so it leads to that child's list. */
export function openHomework(): void {
  showTogether(false);
  router.navigate('/homework');
}

const LINK = { icon: 'homework', title: 'Homework', onPress: openHomework } as const;

/** What is overdue, or due today or tomorrow. A child who has never been set work has no card. */
export function DueCard({ homework: { query, pages, dues } }: { homework: HomeworkSummary }): ReactNode {
  if (!pages) {
    const isLoading = query?.fetchStatus === 'fetching' && query.errorUpdateCount === 0;
    return isLoading ? (
      <Skeleton className="h-20 rounded-panel" />
    ) : (
      <LinkCard {...LINK} tone="neutral" detail="Not loaded yet" />
    );
  }
  if (!pages.some(hasWork)) return null;

  const { outstanding, later, newlyMissed: missed, opensSoon } = dues;
  const isPressing = outstanding.length > later.length;
  const detail = isPressing ? countsText({ 'to do': outstanding, missed }) : headline(dues);
  return (
    <LinkCard {...LINK} tone={outstanding.length + missed.length === 0 ? 'success' : 'accent'} detail={detail}>
      {isPressing && <DueSoon dues={dues} />}
      {opensSoon.length > 0 && (
        <View className="flex-row items-center gap-2">
          <Icon name="lock" size={18} color="muted" />
          <Text variant="caption" color="secondary" className="flex-1">
            {`Not open yet: ${counted(opensSoon.length, 'paper')} due by tomorrow`}
          </Text>
        </View>
      )}
    </LinkCard>
  );
}

function DueSoon({ dues }: { dues: Dues }): ReactNode {
  const named = GROUPS.flatMap((group) => inGroups(dues[group.name]).map((tasks) => ({ tasks, group }))).slice(
    0,
    TASKS_NAMED,
  );
  const unnamed = dues.outstanding.length - named.flatMap(({ tasks }) => tasks).length;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {GROUPS.map(({ name, label, tone }) => (
          <Count key={name} count={dues[name].length} label={label} tone={tone} />
        ))}
      </View>
      <View className="gap-2">
        {named.map(({ tasks, group: { label, tone } }) => (
          <TaskLine key={tasks[0].assignmentId} tasks={tasks} when={label} tone={tone} />
        ))}
        {unnamed > 0 && (
          <Text variant="caption" weight="semibold" color="accent">
            {`and ${unnamed} more`}
          </Text>
        )}
      </View>
    </>
  );
}

function Count({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactNode {
  const color = count > 0 ? tone : 'muted';
  return (
    <View
      className={`min-w-[30%] grow items-center rounded-tile px-2 py-2 ${count > 0 ? `bg-${tone}-tint` : 'bg-page'}`}
    >
      <Text variant="lead" color={color} tabular>
        {count}
      </Text>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

interface TaskLineProps {
  /** One task, or a trial's papers. */
  tasks: [AgendaTask, ...AgendaTask[]];
  when: string;
  tone: Tone;
}

function TaskLine({ tasks, when, tone }: TaskLineProps): ReactNode {
  const [task] = tasks;
  const subject = subjectLooks[task.subject];
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={task.trial ? 'timer' : subject.icon} size={18} color={task.trial ? 'accent' : subject.tone} />
      <Text numberOfLines={1} className="flex-1">
        {task.trial ? `${task.trial.title} (${counted(tasks.length, 'paper')})` : task.title}
      </Text>
      <Text variant="caption" weight="semibold" color={tone}>
        {when}
      </Text>
    </View>
  );
}
