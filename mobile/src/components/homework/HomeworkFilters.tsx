import type { Subject } from '@tracker/core/contract/common';
import type { HomeworkFilter } from '@tracker/core/rules/homework-agenda';
import type { ReactNode } from 'react';

import { Pill, PillRow } from '@/components/ui/Pill';
import { Select, type SelectOption } from '@/components/ui/Select';
import { subjectLooks, subjectOrder } from '@/constants/subjects';

import { typeLooks } from './looks';

const subjectOptions: SelectOption<Subject | null>[] = [
  { value: null, label: 'All subjects' },
  ...subjectOrder.map((value) => ({ value, label: subjectLooks[value].shortLabel })),
];

interface HomeworkFiltersProps {
  filter: HomeworkFilter;
  onChange: (filter: HomeworkFilter) => void;
}

export function HomeworkFilters({ filter, onChange }: HomeworkFiltersProps): ReactNode {
  return (
    <PillRow label="Filters">
      <Select
        title="Subject"
        options={subjectOptions}
        value={filter.subject}
        highlighted={filter.subject !== null}
        onChange={(subject) => onChange({ ...filter, subject })}
      />
      <Pill
        role="checkbox"
        label="Not done"
        selected={filter.notDone}
        onPress={() => onChange({ ...filter, notDone: !filter.notDone })}
      />
      {(['new', 'revision'] as const).map((type) => (
        <Pill
          key={type}
          role="checkbox"
          label={typeLooks[type].label}
          selected={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? null : type })}
        />
      ))}
    </PillRow>
  );
}
