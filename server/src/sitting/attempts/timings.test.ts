import { expect, it } from 'vitest';
import { answerEvents, openFamily } from '../../testing/college';
import { openDesk } from '../../testing/desk';

it("gives the mean of five other children's first sittings, whatever else is sat, sent late or erased", async () => {
  const { college, parent, trial } = await openFamily('ABC');
  const sit = async (id, childId, picks, secondsEach, start = college.clock() - 1_000_000) => {
    await college.begin(id, { ...trial, childId }, start);
    await college.record(id, ...answerEvents(start, picks, secondsEach), {
      type: 'submit',
      at: start + 3000 * secondsEach,
    });
  };
  const typical = async (id = 'open') =>
    (await parent.get(`/attempts/${id}/live`)).questions.map((each) => each.typicalSeconds);
  for (const mate of [1, 2, 3, 4, 5]) await college.child(`mate-${mate}`);
  await sit('own-first', 'kid', 'AAA', 200);
  await college.begin('open', trial);
  await Promise.all([1, 2, 3, 4].map((mate) => sit(`sat-${mate}`, `mate-${mate}`, 'AAA', 10 * mate)));
  await sit('retake', 'mate-1', 'AAA', 100);
  expect(await typical()).toEqual([null, null, null]);

  await sit('sat-5', 'mate-5', 'AA-', 50);
  expect([await typical(), await typical('own-first')]).toEqual([
    [30, 30, null],
    [30, 30, null],
  ]);
  expect((await parent.get('/sittings')).sittings[0].questions[0].typicalSeconds).toBe(30);

  await college.paper('trial', 'CCC');
  await sit('history', 'mate-5', 'AAA', 100, college.clock() - 9_000_000);
  await college.record('sat-1', { type: 'active' });
  expect(await typical()).toEqual([40, 40, 40]);

  await (await openDesk(college)).submit('/desk/children/mate-1/erase');
  expect(await typical()).toEqual([null, null, null]);
});
