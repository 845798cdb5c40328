import { DAY } from '@tracker/core/rules/time';

/** One sitting a day of a 100-question paper, with these scores, the last of them yesterday. */
export async function sitScores(college, scores, paperId = 'hundred', fields = {}) {
  await college.paper(paperId, 'A'.repeat(100), fields);
  for (const [position, score] of scores.entries()) {
    const start = college.clock() - (scores.length - position) * DAY;
    await college.sit(`${paperId}-${position}`, { childId: 'kid', paperId }, 'A'.repeat(score).padEnd(100, 'B'), start);
  }
}
