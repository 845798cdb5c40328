import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { selectChild } from '@/hooks/activeChild';
import { closeChildPicker, useActiveChild, useChildPicker, useChildren, type LinkedChild } from '@/hooks/children';
import { useHomeworkSummary } from '@/hooks/homework';

import { ChildAvatar } from './ChildAvatar';
import { LinkCodeSlot } from './LinkCodeSlot';

const trackLabels = { oc: 'Opportunity Class', selective: 'Selective' } as const;

export function ChildPicker(): ReactNode {
  const open = useChildPicker((state) => state.open);
  const children = useChildren().data;
  const active = useActiveChild();
  return (
    <Sheet title="Your children" visible={open} onClose={closeChildPicker}>
      {children?.length === 0 && (
        <Callout
          icon="child"
          tone="accent"
          title="No child linked yet"
          message="Enter the code from your child’s course."
        />
      )}
      {active && (
        <View role="radiogroup" aria-label="Your children" className="gap-2 pb-2">
          {children?.map((child) => (
            <OptionRow
              key={child.id}
              label={child.firstName}
              detail={`Year ${child.yearLevel} · ${trackLabels[child.track]}`}
              selected={child.id === active.id}
              leading={<ChildAvatar firstName={child.firstName} />}
              tag={<ToDoCount child={child} />}
              onPress={() => {
                selectChild(child.id);
                closeChildPicker();
              }}
            />
          ))}
        </View>
      )}
      <LinkCodeSlot />
    </Sheet>
  );
}

function ToDoCount({ child }: { child: LinkedChild }): ReactNode {
  const count = useHomeworkSummary([child]).dues.outstanding.length;
  return count > 0 && <Badge tone="warning" label={`${count} to do`} />;
}
