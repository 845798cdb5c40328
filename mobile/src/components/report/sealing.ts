import type { Report } from '@tracker/core/contract/report';

import type { EmptyStateProps } from '@/components/ui/EmptyState';

/** A trial's own paper, or a row for it, before the release. */
export const awaitsRelease = ({ trial }: Pick<Report, 'trial'>): boolean => trial?.isReleased === false;

/** Why a sealed paper's questions do not open. */
export function sealWords(report: Report | undefined): Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  if (report && awaitsRelease(report)) {
    return {
      icon: 'lock',
      title: 'Questions open with the results',
      message: 'Until then, no family sees how any was marked.',
    };
  }
  return {
    icon: 'lock',
    title: 'Hidden during a trial',
    message: 'This paper is in a trial. Its questions, and how each was marked, come back with that trial’s results.',
  };
}
