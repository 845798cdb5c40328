import type { Challenge, ChallengeStatus } from '@tracker/core/contract/challenges';
import type { Tone } from '@tracker/core/design/tokens';
import { challengeStatusAt, type ChallengeFacts } from '@tracker/core/rules/challenge';
import { counted } from '@tracker/core/rules/counted';
import { DAY, HOUR, MINUTE } from '@tracker/core/rules/time';
import dayjs from 'dayjs';

import type { IconName } from '@/constants/icons';

export const statusLooks: Record<ChallengeStatus, { label: string; icon: IconName; tone: Tone }> = {
  open: { label: 'Open', icon: 'challenge', tone: 'info' },
  due: { label: 'Due', icon: 'clock', tone: 'warning' },
  done: { label: 'Done', icon: 'check', tone: 'success' },
  missed: { label: 'Missed', icon: 'minus', tone: 'neutral' },
};

const factsOf = ({ attemptState, dueFrom, dueAt, closesAt, lapsesAt }: Challenge): ChallengeFacts => ({
  attemptState,
  opensAt: null,
  dueFrom: Date.parse(dueFrom),
  dueAt: Date.parse(dueAt),
  closesAt: Date.parse(closesAt),
  lapsesAt: lapsesAt === null ? null : Date.parse(lapsesAt),
});

export const statusNow = (challenge: Challenge, now: number): ChallengeStatus =>
  challengeStatusAt(factsOf(challenge), now);

/** "4 days 7 hours left", then "7 hours 59 min left", and never less than a minute. */
export function timeLeftText({ closesAt }: Challenge, now: number): string {
  const left = Math.ceil(Math.max(1, Date.parse(closesAt) - now) / MINUTE) * MINUTE;
  const [days, hours, minutes] = [Math.floor(left / DAY), Math.floor((left % DAY) / HOUR), (left % HOUR) / MINUTE];
  const parts = [days && counted(days, 'day'), hours && counted(hours, 'hour'), !days && minutes && `${minutes} min`];
  return `${parts.filter(Boolean).join(' ')} left`;
}

/** "Sun 14 Mar, 11:59 pm (Sydney)". */
export const closingText = ({ closesInSydney: { day, time } }: Challenge): string =>
  `${dayjs(`${day}T${time}`).format('ddd D MMM, h:mm a')} (Sydney)`;
