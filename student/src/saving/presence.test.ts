import { HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openPaper } from '../testing/open-paper';

const arrive = ({ act, sitting }, index = 1) => act(() => sitting.presence.arrive(index));
const leave = ({ act, sitting }) => act(() => sitting.presence.leave());

async function openFirstScreen() {
  const paper = await openPaper();
  const laptop = await paper.openScreen('sat');
  await arrive(laptop);
  const events = paper.college.server.services.store.db.selectFrom('events').select('type').orderBy('seq');
  return { ...paper, laptop, types: async () => (await events.execute()).map(({ type }) => type) };
}

it("leaves an offline screen's times alone when the paper is merely opened and closed on another", async () => {
  const { parent, laptop, openScreen, pass } = await openFirstScreen();
  laptop.network.state = 'down';
  for (const index of [1, 2, 3]) {
    pass(20 * SECOND, laptop);
    await laptop.pick(index, 'A');
    laptop.sitting.record({ type: 'question_view', questionIndex: index + 1 });
  }
  const tablet = await openScreen('sat');
  await arrive(tablet);
  await leave(tablet);
  await laptop.reconnect();

  const { questions } = await parent.get('/attempts/sat/live');
  for (const { seconds } of questions.slice(0, 3)) expect(seconds).toBeGreaterThanOrEqual(20);
});

it('says `idle` only once the other screen has gone quiet too', async () => {
  const { laptop, openScreen, pass, types } = await openFirstScreen();
  const tablet = await openScreen('sat');
  await tablet.pick(1, 'A');
  await leave(tablet);
  expect(await types()).toEqual(['question_view', 'answer']);
  // The laptop has not heard of the tablet, and learns of it only as it sends.
  await leave(laptop);
  await arrive(laptop);
  expect(await types()).toEqual(['question_view', 'answer']);

  pass(MINUTE, tablet);
  await tablet.pick(1, 'B');
  await leave(tablet);
  await arrive(tablet);
  expect((await types()).slice(2)).toEqual(['answer', 'idle', 'question_view']);
});

it('takes over at the first real input, on the question that this screen shows', async () => {
  const { api, laptop, openScreen } = await openFirstScreen();
  await laptop.pick(3, 'A');
  const { sitting, act } = await openScreen('sat');
  await act(() => sitting.presence.noteInput(1));
  expect(await api.sheet('sat')).toMatchObject({ currentIndex: 1, lastSeq: 3 });
});

it('reopens an abandoned paper on sight', async () => {
  const { types, openScreen, pass } = await openFirstScreen();
  pass(2 * HOUR);
  await arrive(await openScreen('sat'));
  expect(await types()).toEqual(['question_view', 'question_view']);
});

it('is still the page in use after a reload, unless another has worked since', async () => {
  const { types, laptop, openScreen, pass } = await openFirstScreen();
  await leave(laptop);
  const reloaded = await laptop.reload();
  await arrive(reloaded);
  expect(await types()).toEqual(['question_view', 'idle', 'question_view']);

  pass(MINUTE);
  await (await openScreen('sat')).pick(1, 'A');
  await arrive(await reloaded.reload());
  expect((await types()).slice(3)).toEqual(['answer']);
});
