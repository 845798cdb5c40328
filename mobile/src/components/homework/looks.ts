import type { AssignmentType } from '@tracker/core/contract/common';
import type { Tone } from '@tracker/core/design/tokens';
import type { AgendaTask, Standing } from '@tracker/core/rules/homework-agenda';

import { placeText } from '@/components/trialDay/wording';
import type { IconName } from '@/constants/icons';

interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const typeLooks: Record<AssignmentType, Look> = {
  new: { label: 'New work', icon: 'newWork', tone: 'accent' },
  revision: { label: 'Revision', icon: 'revision', tone: 'info' },
};

/** A trial's paper is known by its place, and other work by its type. */
export const kindLook = ({ trial, type }: AgendaTask): Omit<Look, 'icon'> & Partial<Look> =>
  trial ? { label: placeText(trial), tone: 'accent' } : typeLooks[type];

/** For a task's standing and for a day's state. */
export const stateLooks: Record<Standing, Look> = {
  to_do: { label: 'To do', icon: 'circle', tone: 'neutral' },
  unopened: { label: 'Not open yet', icon: 'lock', tone: 'neutral' },
  in_progress: { label: 'In progress', icon: 'live', tone: 'warning' },
  done: { label: 'Done', icon: 'check', tone: 'success' },
  overdue: { label: 'Overdue', icon: 'error', tone: 'danger' },
  missed: { label: 'Missed', icon: 'close', tone: 'neutral' },
};
