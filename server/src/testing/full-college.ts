import { choiceQuestions, openFamily } from './college';

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==',
  'base64',
);

/** A family with something of every kind stored: `done` and `story` are finished, and `open` is being sat. */
export async function openFullCollege(options?) {
  const { college, parent, trial } = await openFamily('ABCD', options);
  await college.course.put('/course/images/dot.png', PNG, { 'content-type': 'image/png' });
  await college.paper('trial', '', {
    questions: choiceQuestions('ABCD').map((question) => ({ ...question, topic: 'Sample topic' })),
  });
  await college.assign('set', 'trial', '2027-03-15');
  await college.sit('done', { ...trial, assignmentId: 'set' }, 'ABCA');
  await college.writingPaper('writing');
  await college.write('story', { childId: 'kid', paperId: 'writing' }, 'Café "quotes", a \\ and a 🙂\nSecond line');
  await college.mark('story', 12.5);
  await college.paper('second', 'ABCD');
  await college.begin('open', { childId: 'kid', paperId: 'second' });
  const reminder = await parent.post('/attempts/open/reminders', { text: 'Keep going!' });
  await parent.post('/deletion-requests');
  return { college, parent, reminder };
}
