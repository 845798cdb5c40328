import { counted } from '@tracker/core/rules/counted';
import type { AgendaTask } from '@tracker/core/rules/homework-agenda';
import { MINUTE } from '@tracker/core/rules/time';
import { BREAK_BETWEEN_PAPERS } from '@tracker/core/rules/trial';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import type { SydneyTime } from '@/hooks/homework';

import { kindLook, stateLooks } from './looks';
import { allowedText, longDate, momentText } from './wording';

function trialAdvice({ missed, availability, waitsItsTurn }: AgendaTask): string {
  if (missed) return 'This wasn’t started in time.';
  if (waitsItsTurn)
    return `This can be started for ${BREAK_BETWEEN_PAPERS / MINUTE} minutes after the paper before it is handed in.`;
  if (availability === 'unopened') return 'This can’t be started until the trial opens.';
  return 'Once it’s started, you can watch it live from here.';
}

function advice(task: AgendaTask): string {
  if (task.status === 'done') return 'This has just been handed in.';
  if (task.attemptId !== null) return 'This has just been started.';
  if (task.trial) return trialAdvice(task);
  if (task.availability === 'closed') return 'This closed before it was done. Ask the course if it can be reopened.';
  if (task.availability === 'unopened') return 'This can’t be started until it opens.';
  if (task.missed) return 'This is from an earlier term, so it no longer counts as outstanding.';
  if (task.status === 'overdue') return 'This can still be done, and will show as late.';
  return 'Once it’s started, you can watch it live from here.';
}

type Fact = [name: string, value: string | null | undefined];

function factsOf(task: AgendaTask, { today, at }: SydneyTime): [name: string, value: string][] {
  const { trial, availability, waitsItsTurn, missed, previousPercent } = task;
  const [opens, closes] = [task.opensAt, task.closesAt].map((instant) => instant && momentText(at(instant), today));
  const times: Fact[] = trial
    ? [
        ['Trial', trial.title],
        [availability === 'unopened' ? 'Trial opens' : 'Trial opened', opens],
        ['Start by', waitsItsTurn || missed ? null : closes],
      ]
    : [
        ['Due', longDate(task.date, today)],
        [availability === 'unopened' ? 'Opens' : 'Opened', opens],
        [availability === 'closed' ? 'Closed' : 'Closes', closes],
      ];
  const facts: Fact[] = [
    ...times,
    ['Subject', subjectLooks[task.subject].label],
    ['Length', `${counted(task.questionCount, 'question')}, ${counted(task.maxScore, 'mark')}`],
    ['Time allowed', allowedText(task)],
    ['Last time', previousPercent === null ? null : `${previousPercent}%`],
  ];
  return facts.filter((fact): fact is [string, string] => typeof fact[1] === 'string');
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
        <Badge {...kindLook(task)} />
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
        {task.trial ? 'It is sat once, and handed in at time up.' : 'Work is due by midnight.'} Days and times are
        Sydney’s.
      </Text>
      {task.attemptId !== null && (
        <Button label={task.status === 'done' ? 'Open report' : 'Watch live'} onPress={() => onOpen(task)} />
      )}
    </Sheet>
  );
}
