import { shadows } from '@tracker/core/design/tokens';
import type { AgendaTask } from '@tracker/core/rules/homework-agenda';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardLink } from '@/components/today/CardLink';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SydneyTime } from '@/hooks/homework';
import { openTrialResults } from '@/hooks/navigation';

import { TaskFacts } from './TaskRow';
import { momentText } from './wording';

interface TrialGroupProps {
  trial: NonNullable<AgendaTask['trial']>;
  /** One child's papers in order, or those of them that match the filter. */
  tasks: [AgendaTask, ...AgendaTask[]];
  sydney: SydneyTime;
  onPress: (task: AgendaTask) => void;
}

export function TrialGroup({ trial, tasks, sydney, onPress }: TrialGroupProps): ReactNode {
  const [{ childId, opensAt, availability }] = tasks;
  const start =
    opensAt &&
    `${availability === 'unopened' ? 'Starts' : 'Opened'} ${momentText(sydney.at(opensAt), sydney.today)} (Sydney)`;
  const hasResults = trial.isReleased && tasks.some(({ status }) => status === 'done');
  const Head = hasResults ? Tappable : View;
  return (
    <View testID="trial-group" className="mx-4 mb-2 rounded-row bg-card" style={shadows.card}>
      <Head
        accessible
        onPress={hasResults ? () => openTrialResults(trial.id, childId) : undefined}
        className="gap-0.5 rounded-t-row bg-feature px-4 py-3"
      >
        <Text variant="caption" weight="bold" color="eyebrow" className="uppercase tracking-[1px]">
          Trial test
        </Text>
        <Text variant="label" color="on-fill">
          {trial.title}
        </Text>
        <Text variant="caption" color="on-fill-soft">
          {start}
        </Text>
        {hasResults && <CardLink label="See results" />}
      </Head>
      {tasks.map((task, slot) => (
        <Tappable
          key={task.assignmentId}
          testID="task"
          onPress={() => onPress(task)}
          className={clsx('gap-2.5 border-outline p-3', slot > 0 ? 'border-t' : 'border-t-0')}
        >
          <TaskFacts task={task} sydney={sydney} />
        </Tappable>
      ))}
    </View>
  );
}
