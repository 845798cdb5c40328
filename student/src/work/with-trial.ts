import type { WorkReply } from '@tracker/core/contract/student';

/** An earlier list, with one trial's part taken from a reply that holds only that trial. */
export function withTrial(listed: WorkReply, trialId: string, reply: WorkReply): WorkReply {
  const trials = [...listed.trials.filter(({ id }) => id !== trialId), ...reply.trials];
  return {
    ...reply,
    work: [...listed.work.filter((item) => item.trialId !== trialId), ...reply.work],
    trials: trials.sort((a, b) => a.opensAt.localeCompare(b.opensAt)),
  };
}
