import type { ReportQuestion } from '@tracker/core/contract/report';
import type { Tone } from '@tracker/core/design/tokens';

import type { IconName } from '@/constants/icons';

export interface Verdict {
  label: string;
  icon: IconName;
  tone: Tone;
}

type Answer = Pick<ReportQuestion, 'isWriting' | 'voided' | 'chosenKey' | 'correct' | 'score' | 'marks'>;

/** How one question went, in words, an icon and a colour. */
export function verdictOf({ isWriting, voided, chosenKey, correct, score, marks }: Answer): Verdict {
  if (voided) return { label: 'Not counted', icon: 'minus', tone: 'neutral' };
  if (isWriting) {
    return score === null
      ? { label: 'Awaiting marking', icon: 'hourglass', tone: 'warning' }
      : { label: `${score} of ${marks} marks`, icon: 'writing', tone: 'accent' };
  }
  if (correct === null)
    return {
      label: chosenKey ? `Chose ${chosenKey}` : 'Not answered',
      icon: chosenKey ? 'circle' : 'minus',
      tone: 'neutral',
    };
  if (correct) return { label: 'Correct', icon: 'check', tone: 'success' };
  return { label: chosenKey ? 'Wrong' : 'Wrong – left blank', icon: 'close', tone: 'danger' };
}
