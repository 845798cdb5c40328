import { HOUR } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../../testing/college';
import { openDesk } from '../../../testing/desk';

it('queues writing oldest first, takes a mark with feedback, and lets it be corrected', async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('essay');
  const attempt = { childId: 'kid', paperId: 'essay' };
  await college.write('later', attempt, 'Second piece');
  await college.write('sooner', attempt, 'First piece', college.clock() - HOUR);
  const desk = await openDesk(college);
  expect((await desk.get('/desk/marking')).markup.match(/(?<=marking\/)\w+/g)).toEqual(['sooner', 'later']);

  for (const score1 of ['', '21', '-1', '1.234']) {
    const page = await desk.post('/desk/marking/sooner', { score1, feedback1: 'A clear opening.' });
    expect(page.faultBeside('score1')).toContain('from 0 to 20');
    expect(page.text).toMatch(/First piece.*A clear opening/);
  }
  const next = await desk.submit('/desk/marking/sooner', { score1: '14.5', feedback1: 'A clear opening.' });
  expect(next).toBe('/desk/marking/later');
  expect(await parent.get('/attempts/sooner/report')).toMatchObject({
    state: 'marked',
    score: 14.5,
    questions: [{ feedbackHtml: expect.stringContaining('A clear opening.') }],
  });

  expect((await desk.get('/desk/marking?show=marked')).text).toContain('14.5 of 20');
  await desk.submit('/desk/marking/sooner', { score1: '0', feedback1: 'Off topic.' });
  expect((await parent.get('/attempts/sooner/report')).score).toBe(0);
});

it("refuses a second marker's save once, with the first one's mark, and takes a double click as one", async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('essay');
  await college.write('wrote', { childId: 'kid', paperId: 'essay' }, 'A piece');
  const desk = await openDesk(college);
  const path = '/desk/marking/wrote';
  const { hidden } = await desk.get(path);
  const first = { ...hidden, score1: '14.5', feedback1: 'A clear\r\nopening. ' };
  expect(await Promise.all([desk.submit(path, first), desk.submit(path, first)])).toEqual([
    '/desk/marking',
    '/desk/marking',
  ]);

  const mistyped = await desk.post(path, { ...hidden, score1: '99', feedback1: 'Rushed.' });
  const second = { score1: '10', feedback1: 'Rushed.' };
  const refused = await desk.post(path, { ...mistyped.hidden, ...second });
  expect(refused.status).toBe(409);
  expect(refused.text).toMatch(/now has the mark 14.5, with the feedback “A clear opening.”.*Rushed/);
  expect((await parent.get('/attempts/wrote/report')).score).toBe(14.5);
  await desk.submit(path, { ...refused.hidden, ...second });
  expect((await parent.get('/attempts/wrote/report')).score).toBe(10);
});
