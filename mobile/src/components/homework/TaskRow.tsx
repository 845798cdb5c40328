import { shadows } from '@tracker/core/design/tokens';
import type { AgendaTask } from '@tracker/core/rules/homework-agenda';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { progressText } from '@/components/live/wording';
import { PaperHeading } from '@/components/report/PaperHeading';
import { ScoreTag } from '@/components/report/ScoreTag';
import { awaitsRelease } from '@/components/report/sealing';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SydneyTime } from '@/hooks/homework';
import { useSittings } from '@/hooks/sittings';

import { kindLook, stateLooks } from './looks';
import { taskNotes, taskSize } from './wording';

interface TaskRowProps {
  task: AgendaTask;
  /** The day's first revision after its new work, which stands a little apart. */
  startsGroup: boolean;
  sydney: SydneyTime;
  onPress: (task: AgendaTask) => void;
}

export function TaskRow({ task, startsGroup, sydney, onPress }: TaskRowProps): ReactNode {
  return (
    <View className={clsx('px-4 pb-2', startsGroup ? 'pt-2' : 'pt-0')}>
      <Tappable
        testID="task"
        onPress={() => onPress(task)}
        className="gap-2.5 rounded-row bg-card p-3"
        style={shadows.card}
      >
        <TaskFacts task={task} sydney={sydney} />
      </Tappable>
    </View>
  );
}

/** What a row holds, on its own card or within a trial's. */
export function TaskFacts({ task, sydney }: Pick<TaskRowProps, 'task' | 'sydney'>): ReactNode {
  const notes = taskNotes(task, sydney);
  return (
    <>
      <PaperHeading paper={task} detail={taskSize(task)}>
        {task.status === 'done' ? (
          <ScoreTag result={task} awaitsRelease={awaitsRelease(task)} />
        ) : (
          <Icon name="chevronRight" color="control" />
        )}
      </PaperHeading>
      {task.attemptState === 'in_progress' && <AnsweredSoFar attemptId={task.attemptId} />}
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge {...kindLook(task)} />
        {notes.length > 0 && (
          <Text variant="caption" weight="semibold" color="secondary" tabular className="min-w-20 flex-1">
            {notes.join('\n')}
          </Text>
        )}
        <View className="ml-auto flex-row gap-2">
          {task.late && <Badge tone="warning" label="Late" />}
          <Badge {...stateLooks[task.standing]} />
        </View>
      </View>
    </>
  );
}

/** The count comes from the sittings poll, so like Live it is never kept offline. */
function AnsweredSoFar({ attemptId }: { attemptId: string | null }): ReactNode {
  const sitting = useSittings().data?.find((open) => open.attemptId === attemptId);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="caption" weight="semibold" tabular>
        {sitting ? progressText(sitting) : 'Started'}
      </Text>
      <View aria-hidden className="min-w-8 flex-1">
        {sitting && sitting.paper.questionCount > 1 && (
          <ProgressBar label="Answered" value={sitting.answered / sitting.paper.questionCount} />
        )}
      </View>
      <Text variant="caption" weight="bold" color="accent">
        Watch live
      </Text>
    </View>
  );
}
