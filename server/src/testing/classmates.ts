import { MINUTE } from '@tracker/core/rules/time';
import { KEY, scoring } from './board';
import { openCollege } from './college';

/** Every id, name, address and word of the other families holds this, so that one search finds any of them. */
export const SECRET = /zzyzx/i;

const PUPILS = [
  { id: 'kid', firstName: 'Sample', nickname: 'Own Otter', marks: 20 },
  { id: 'zzyzx-1', firstName: 'Zzyzxa', nickname: 'Calm Koala', marks: 28 },
  { id: 'zzyzx-2', firstName: 'Zzyzxb', nickname: 'Bold Bilby', marks: 20 },
  { id: 'zzyzx-3', firstName: 'Zzyzxc', nickname: 'Keen Kelpie', marks: 15 },
  { id: 'zzyzx-4', firstName: 'Zzyzxd', nickname: 'Jolly Gecko', marks: 9 },
];

/**
 * A class of five, on a Saturday evening. Each child has sat a trial (`<id>-trial`), had last week's challenge marked
 * (`<id>-story`) and a holiday essay too, stalled in a paper (`<id>-open`) and not begun this week's, so every kind of notice has been raised.
 * The parent is linked to `kid` alone. `zzyzx-class` is a class that `kid` was never in.
 */
export async function openClassOfFive(options?) {
  const college = await openCollege({ at: '2027-03-13T05:56:00Z', ...options });
  await college.course.put('/course/classes/zzyzx-class', { name: 'Zzyzx Class', courseId: 'selective' });
  await college.child('zzyzx-outsider', { firstName: 'Zzyzxe', classIds: ['zzyzx-class'] });
  for (const { id, firstName, nickname } of PUPILS) await college.child(id, { firstName, nickname });
  await college.paper('trial', KEY);
  await college.paper('open', KEY);
  await college.writingPaper('essay');
  await college.writingPaper('story', { kind: 'challenge' });
  await college.writingPaper('poem', { kind: 'challenge' });
  await college.assign('trial', 'trial', '2027-03-15');
  await college.assign('story', 'story', '2027-03-07');
  await college.assign('poem', 'poem', '2027-03-14');
  const parent = await college.parent('parent@example.com', 'kid');
  const otherParent = await college.parent('zzyzx@example.com', 'zzyzx-1');

  for (const { id: childId, firstName, marks } of PUPILS) {
    const sitting = (paperId) => ({ childId, paperId, assignmentId: paperId });
    await college.sit(`${childId}-trial`, sitting('trial'), scoring(marks));
    await college.write(`${childId}-story`, sitting('story'), `By ${firstName}.`, Date.parse('2027-03-05T05:00:00Z'));
    await college.mark(`${childId}-story`, 10, `Well done, ${firstName}.`);
    await college.write(
      `${childId}-essay`,
      { childId, paperId: 'essay' },
      `By ${firstName}.`,
      Date.parse('2027-01-05T05:00:00Z'),
    );
    await college.mark(`${childId}-essay`, 10);
    await college.begin(`${childId}-open`, { childId, paperId: 'open' });
  }
  await otherParent.post('/attempts/zzyzx-1-open/reminders', { text: 'Go on, Zzyzxa!' });
  college.clock.advance(6 * MINUTE);
  await college.server.sweep();
  return { college, parent };
}
