import { iso, MINUTE } from '@tracker/core/rules/time';
import { turnsAt } from '@tracker/core/rules/trial';

const PAPER_ORDER = ['reading', 'maths', 'thinking', 'writing'];

export const trialPlace = (position, fields?) => ({
  id: 'sat',
  title: 'Sample trial',
  position,
  paperCount: 4,
  ...fields,
});

/**
 * A four-paper trial that is open for half an hour, as the server's own rule gives it now. `handIns` has the time of
 * each paper that was begun, or null for one being sat. Their attempts are `a1` to `a4`.
 */
export function childTrial(opensAt, handIns = [], fields = {}) {
  const times = { opensAt, closesAt: opensAt + 30 * MINUTE, closedAt: null };
  const sat = PAPER_ORDER.map((_, slot) => (slot < handIns.length ? { submittedAt: handIns[slot] } : undefined));
  return {
    ...{ id: 'sat', title: 'Sample trial', opensAt: iso(opensAt), closesAt: iso(times.closesAt) },
    ...{ releaseAt: iso(opensAt + 240 * MINUTE), releasedAt: null, extraMinutes: 0, ...fields },
    papers: turnsAt(times, sat, null, Date.now()).map(({ status, startBy }, slot) => ({
      ...{ assignmentId: PAPER_ORDER[slot], paperId: PAPER_ORDER[slot], title: `Sample ${PAPER_ORDER[slot]}` },
      ...{ subject: PAPER_ORDER[slot], questionCount: 30, allowedSeconds: 2400, status },
      ...{ attemptId: sat[slot] ? `a${slot + 1}` : null, startBy: startBy && iso(startBy) },
    })),
  };
}
