import type { Leaderboard, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Select } from '@/components/ui/Select';

import { dayAndMonth, termStatus } from './wording';

interface BoardSelectorsProps {
  /** Any of the child's boards: each carries the same choices. */
  board: Leaderboard;
  choice: LeaderboardQuery;
  onChoose: (choice: LeaderboardQuery) => void;
}

export function BoardSelectors({ board, choice, onChoose }: BoardSelectorsProps): ReactNode {
  const { terms, classes } = board;
  const term = terms.find(({ id }) => id === (choice.term ?? board.termId));
  const classId = choice.class ?? board.classId;
  if (!term || !classId) return null;

  // The class follows the term, since the child may have been in another one then.
  const chooseTerm = (termId: string): void => {
    const classIds = terms.find(({ id }) => id === termId)?.classIds ?? [];
    onChoose({ term: termId, class: classIds.includes(classId) ? classId : classIds[0] });
  };
  return (
    <View className="flex-row gap-2 px-4 pb-1">
      <Select
        title="Class"
        icon="group"
        value={classId}
        options={classes
          .filter(({ id }) => term.classIds.includes(id))
          .map(({ id, name, courseName }) => ({ value: id, label: name, detail: courseName }))}
        onChange={(id) => onChoose({ term: term.id, class: id })}
      />
      <Select
        title="Term"
        icon="calendar"
        value={term.id}
        options={terms.map((each) => ({
          value: each.id,
          label: each.label,
          detail: `${dayAndMonth(each.startsOn)} to ${dayAndMonth(each.endsOn)} · ${termStatus(each)}`,
        }))}
        onChange={chooseTerm}
      />
    </View>
  );
}
