import type { Progress, ProgressQuery } from '@tracker/core/contract/progress';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/Pill';
import { Select } from '@/components/ui/Select';
import { subjectLooks, subjectOrder } from '@/constants/subjects';

interface ProgressFiltersProps {
  terms: Progress['terms'];
  filter: ProgressQuery;
  onChange: (change: ProgressQuery) => void;
}

export function ProgressFilters({ terms, filter, onChange }: ProgressFiltersProps): ReactNode {
  const termOptions = terms.map(({ id, label, startsOn, endsOn }) => ({
    value: id,
    label,
    detail: `${dayjs(startsOn).format('D MMM')} to ${dayjs(endsOn).format('D MMM YYYY')}`,
  }));
  return (
    <View className="pb-2">
      <PillRow label="Subject">
        <Pill
          label="All"
          aria-label="All subjects"
          selected={!filter.subject}
          onPress={() => onChange({ subject: undefined })}
        />
        {subjectOrder.map((subject) => (
          <Pill
            key={subject}
            label={subjectLooks[subject].shortLabel}
            selected={filter.subject === subject}
            onPress={() => onChange({ subject })}
          />
        ))}
      </PillRow>
      <View className="flex-row px-4">
        <Select
          title="Term"
          icon="calendar"
          options={[{ value: undefined, label: 'All terms', detail: 'Holiday work too' }, ...termOptions]}
          value={filter.term}
          onChange={(term) => onChange({ term })}
        />
      </View>
    </View>
  );
}
