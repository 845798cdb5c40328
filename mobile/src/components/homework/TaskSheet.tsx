import { counted } from '@tracker/core/rules/counted';
import type { AgendaTask } from '@tracker/core/rules/homework-agenda';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import type { SydneyTime } from '@/hooks/homework';

import { stateLooks, typeLooks } from './looks';
import { allowedText, longDate, momentText } from './wording';

function advice(task: AgendaTask): string {
  if (task.status === 'done') return 'This has just been handed in.';
  if (task.attemptId !== null) return 'This has just been started.';
  if (task.availability === 'closed') return 'This closed before it was done. Ask the course if it can be reopened.';
  if (task.availability === 'unopened') return 'This can’t be started until it opens.';
  if (task.missed) return 'This is from an earlier term, so it no longer counts as outstanding.';
  if (task.status === 'overdue') return 'This can still be done, and will show as late.';
  return 'Once it’s started, you can watch it live from here.';
}

function factsOf(task: AgendaTask, { today, at }: SydneyTime): [name: string, value: string][] {
  const { opensAt, closesAt, availability, previousPercent } = task;
  const facts: [string, string | null][] = [
    ['Due', longDate(task.date, today)],
    [availability === 'unopened' ? 'Opens' : 'Opened', opensAt && momentText(at(opensAt), today)],
    [availability === 'closed' ? 'Closed' : 'Closes', closesAt && momentText(at(closesAt), today)],
    ['Subject', subjectLooks[task.subject].label],
    ['Length', `${counted(task.questionCount, 'question')}, ${counted(task.maxScore, 'mark')}`],
    ['Time allowed', allowedText(task)],
    ['Last time', previousPercent === null ? null : `${previousPercent}%`],
  ];
  return facts.filter((fact): fact is [string, string] => fact[1] !== null);
}

interface TaskSheetProps {
  task: AgendaTask;
  /** Given where several children's work is listed. */
  childName?: string;
  sydney: SydneyTime;
  /** Offered if the child starts the task while the sheet is up. */
  onOpen: (task: AgendaTask) => void;
  onClose: () => void;
}

export function TaskSheet({ task, childName, sydney, onOpen, onClose }: TaskSheetProps): ReactNode {
  return (
    <Sheet title={task.title} visible onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {childName !== undefined && <Badge tone="neutral" icon="child" label={childName} />}
        <Badge {...stateLooks[task.standing]} />
        <Badge {...typeLooks[task.type]} />
        {task.kind === 'challenge' && <Badge tone="warning" icon="challenge" label="Weekly challenge" />}
      </View>
      <Text color="secondary">{advice(task)}</Text>
      <View>
        {factsOf(task, sydney).map(([name, value]) => (
          <View
            key={name}
            accessible
            className="flex-row flex-wrap justify-between gap-x-4 border-t border-outline py-3"
          >
            <Text color="secondary">{name}</Text>
            <Text weight="semibold" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        Work is due by midnight. Days and times are Sydney’s.
      </Text>
      {task.attemptId !== null && (
        <Button label={task.status === 'done' ? 'Open report' : 'Watch live'} onPress={() => onOpen(task)} />
      )}
    </Sheet>
  );
}
