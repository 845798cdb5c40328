import type { Leaderboard, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/Pill';
import { Select } from '@/components/ui/Select';
import { subjectLooks, subjectOrder } from '@/constants/subjects';

import { dayAndMonth, termStatus } from './wording';

interface BoardSelectorsProps {
  /** Any of the child's boards: each carries the same choices. */
  board: Leaderboard;
  choice: LeaderboardQuery;
  onChoose: (choice: LeaderboardQuery) => void;
}

export function BoardSelectors({ board, choice, onChoose }: BoardSelectorsProps): ReactNode {
  const { terms, trials, classes } = board;
  // Leaving a trial leads to the latest term, not to the one that the trial was in.
  const term = terms.find(({ id }) => id === (choice.term ?? (board.trial ? null : board.termId))) ?? terms[0];
  const trial = trials.find(({ id }) => id === choice.trial);
  const period = trial ?? term;
  if (!period && trials.length === 0) return null;

  // The class follows the term or trial, since the child may have been in another one then.
  const classIn = ({ classIds }: { classIds: string[] }): string | undefined =>
    classIds.find((id) => id === (choice.class ?? board.classId)) ?? classIds[0];
  const classId = period && classIn(period);
  const chooseTerm = (termId: string | undefined, subject: LeaderboardQuery['subject']): void => {
    const chosen = terms.find(({ id }) => id === termId);
    onChoose({ term: termId, class: chosen && classIn(chosen), subject });
  };
  const chooseTrial = (trialId: string | undefined): void => {
    const chosen = trials.find(({ id }) => id === trialId);
    onChoose({ trial: trialId, class: chosen && classIn(chosen) });
  };

  return (
    <View className="pb-1">
      <PillRow label="Board">
        <Pill
          label="Overall"
          selected={!choice.subject && !choice.trial}
          onPress={() => chooseTerm(term?.id, undefined)}
        />
        {trials.length > 0 && (
          <Pill label="Trials" selected={trial !== undefined} onPress={() => chooseTrial((trial ?? trials[0])?.id)} />
        )}
        {subjectOrder.map((subject) => (
          <Pill
            key={subject}
            label={subjectLooks[subject].shortLabel}
            selected={choice.subject === subject}
            onPress={() => chooseTerm(term?.id, subject)}
          />
        ))}
      </PillRow>
      <View className="flex-row flex-wrap gap-x-2 px-4">
        {classId !== undefined && (
          <Select
            title="Class"
            icon="group"
            value={classId}
            options={classes
              .filter(({ id }) => period?.classIds.includes(id))
              .map(({ id, name, courseName }) => ({ value: id, label: name, detail: courseName }))}
            onChange={(id) => onChoose({ ...choice, term: trial ? undefined : term?.id, class: id })}
          />
        )}
        {trial && (
          <Select
            title="Trial"
            icon="timer"
            value={trial.id}
            options={trials.map(({ id, title, heldOn }) => ({
              value: id,
              label: title,
              detail: dayjs(heldOn).format('dddd D MMMM YYYY'),
            }))}
            onChange={chooseTrial}
          />
        )}
        {!trial && term && (
          <Select
            title="Term"
            icon="calendar"
            value={term.id}
            options={terms.map((each) => ({
              value: each.id,
              label: each.label,
              detail: `${dayAndMonth(each.startsOn)} to ${dayAndMonth(each.endsOn)} · ${termStatus(each)}`,
            }))}
            onChange={(id) => chooseTerm(id, choice.subject)}
          />
        )}
      </View>
    </View>
  );
}
