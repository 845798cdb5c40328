import type { Live } from '@tracker/core/contract/live';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { subjectLooks } from '@/constants/subjects';

import { isOver, remainingText } from './wording';

export function LiveHeader({ live, name, frozen }: { live: Live; name: string; frozen: boolean }): ReactNode {
  const over = isOver(live);
  return (
    <ScreenHeader
      title={live.paper.title}
      subtitle={`${name} · ${subjectLooks[live.paper.subject].shortLabel}`}
      trailing={
        live.state === 'in_progress' && (
          <Badge
            large
            label={remainingText(live)}
            tone={frozen ? 'neutral' : over ? 'danger' : 'accent'}
            className="max-w-[40%]"
          />
        )
      }
    />
  );
}
