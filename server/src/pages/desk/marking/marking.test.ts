import { MINUTE } from '@tracker/core/rules/time';
import { HOUR } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../../testing/college';
import { openDesk, openMarkerDesk, openTutorDesk } from '../../../testing/desk';
import { openTrial, setTrial } from '../../../testing/trials';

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

async function openQueue(...ids) {
  const { college, parent } = await openFamily();
  await college.child('kid', { firstName: 'Wilhelmina', nickname: 'Blue Wren' });
  await college.writingPaper('essay');
  for (const id of ids) await college.write(id, { childId: 'kid', paperId: 'essay' }, `Piece ${id}`);
  return { college, parent, ann: await openMarkerDesk(college, 'Ann'), bob: await openMarkerDesk(college, 'Bob') };
}

const MARK = { fromQueue: 'yes', score1: '12', feedback1: 'A clear opening.' };
const scriptAt = (path) => path.split('/').at(-1);

it('never hands two markers the same script, however they ask at once', async () => {
  const { ann, bob } = await openQueue('a', 'b', 'c', 'd', 'e');
  const markAll = async (desk) => {
    const handed = [];
    for (
      let path = await desk.submit('/desk/mark-next');
      path !== '/desk/marking';
      path = await desk.submit(path, MARK)
    )
      handed.push(scriptAt(path));
    return handed;
  };
  const shares = await Promise.all([ann, bob].map(markAll));
  expect(shares.flat().sort()).toEqual([...'abcde']);
  expect(shares).not.toContainEqual([]);
});

it('holds an opened script until it is put back, taken over or its sign-in ends', async () => {
  const { college, ann, bob } = await openQueue('a');
  const path = '/desk/marking/a';
  const isHandedTo = async (desk) => (await desk.get(path)).text.includes('Piece a');
  expect([await isHandedTo(ann), await isHandedTo(bob), await isHandedTo(ann)]).toEqual([true, false, true]);
  expect((await bob.get(path)).text).toContain('Ann has had this open since');
  expect((await bob.get('/desk/marking')).text).toContain('With Ann');
  await bob.submit(`${path}/put-back`);
  expect(await bob.submit('/desk/mark-next')).toBe('/desk/marking');

  await ann.submit(`${path}/put-back`);
  expect([await isHandedTo(bob), await isHandedTo(ann)]).toEqual([true, false]);
  await ann.submit(`${path}/take-over`);
  expect([await isHandedTo(bob), await isHandedTo(ann)]).toEqual([false, true]);
  expect((await bob.post(path, { ...MARK, score1: '99' })).text).toMatch(/Ann has had this open.*A clear opening/);
  await ann.submit('/desk/sign-out');
  expect(await isHandedTo(bob)).toBe(true);

  college.clock.advance(12 * HOUR);
  expect([await isHandedTo(await openDesk(college)), await isHandedTo(await openDesk(college))]).toEqual([true, false]);
});

it('shows a marker only nicknames, and lets them correct no mark but their own', async () => {
  const { college, parent, ann, bob } = await openQueue('a');
  const path = '/desk/marking/a';
  const seen = [await ann.get('/desk/marking'), await ann.get(path)];
  await ann.submit(path, MARK);
  seen.push(await ann.get('/desk/marking?show=marked'), await ann.get(path));
  for (const { text, markup } of seen) {
    expect(text).toContain('Blue Wren');
    expect(markup).not.toMatch(/Wilhelmina|\bkid\b/);
  }

  expect((await bob.get('/desk/marking?show=marked')).text).not.toContain('Blue Wren');
  expect((await bob.get(path)).text).not.toContain('Piece a');
  const late = await bob.post(path, { ...MARK, score1: '3' });
  expect([late.status, late.text]).toEqual([409, expect.stringContaining('Your mark is not saved')]);
  await ann.submit(path, { ...MARK, score1: '13' });
  expect((await parent.get('/attempts/a/report')).score).toBe(13);
  expect((await (await openTutorDesk(college, '6a')).get('/desk/marking?show=marked')).text).toContain(
    'Wilhelmina (kid)',
  );
});

it('has a trial essay read again when the rest of it arrives late, and keeps what the marker wrote', async () => {
  const { college, student, ask, send, pass } = await openTrial();
  await college.writingPaper('essay');
  const trial = await setTrial(college, ['essay'], { id: 'essays' });
  const id = await trial.start(student, 'essay');
  const [path, at] = [`/desk/marking/${id}`, college.clock()];
  const draft = (writtenText) => send(id, { type: 'answer', questionIndex: 1, writtenText, at });
  await draft('One');
  await pass(31 * MINUTE);
  const marker = await openMarkerDesk(college);
  const { hidden } = await marker.get(path);
  await draft('One two');
  const refused = await marker.post(path, { ...hidden, ...MARK });
  expect(refused.text).toMatch(/writing for question 1 has changed.*One two/);
  await marker.submit(path, { ...refused.hidden, ...MARK });

  await draft('One two three');
  await trial.release();
  const score = async () => (await ask(`/attempts/${id}/report`)).body.score;
  expect([await score(), await marker.submit('/desk/mark-next')]).toEqual([null, path]);
  const again = await marker.get(path);
  expect(again.text).toMatch(/has changed since it was marked/);
  expect(again.text).toContain(MARK.feedback1);
  await marker.submit(path, { ...again.hidden, ...MARK });
  expect(await score()).toBe(Number(MARK.score1));
});
