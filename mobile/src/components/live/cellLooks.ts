import type { LiveQuestion } from '@tracker/core/contract/live';
import type { ColorName } from '@tracker/core/design/tokens';

interface CellLook {
  label: string;
  ground: ColorName;
  border: ColorName;
  text: ColorName;
  borderWidth: number;
  borderStyle: 'solid' | 'dashed';
}

const solid = { borderWidth: 1, borderStyle: 'solid' } as const;

/** Fill, ring, dashes and the flag mark tell the states apart without their colours. */
export const cellLooks: Record<LiveQuestion['status'], CellLook> = {
  current: {
    ...solid,
    label: 'Current',
    ground: 'warning-fill',
    border: 'ink',
    text: 'on-warning-fill',
    borderWidth: 2,
  },
  answered: { ...solid, label: 'Answered', ground: 'primary', border: 'primary', text: 'on-fill' },
  flagged: { ...solid, label: 'Flagged', ground: 'danger-fill', border: 'danger-fill', text: 'on-fill' },
  skipped: {
    label: 'Skipped',
    ground: 'card',
    border: 'secondary',
    text: 'ink',
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  unseen: { ...solid, label: 'Unseen', ground: 'card', border: 'outline', text: 'muted' },
};
