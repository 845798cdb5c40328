import { SECOND } from '@tracker/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openPaper } from '../testing/open-paper';
import { mergeDrafts } from './merge-drafts';

/** Both screens hold `text`, and the laptop has then lost its network. */
async function openTwoScreens(text = 'Teh storm came at night.') {
  const paper = await openPaper();
  const laptop = await paper.openScreen('sat');
  await laptop.write(text);
  const tablet = await paper.openScreen('sat');
  laptop.network.state = 'down';
  const writeOn = (screen, draft) => {
    paper.pass(5 * SECOND, laptop, tablet);
    return screen.write(draft);
  };
  return { ...paper, laptop, tablet, writeOn };
}

const offered = ({ sitting }) => sitting.otherVersions.map(({ text }) => text);

it.each([
  ['its network returns', async (screen) => screen],
  ['it is reloaded', (screen) => screen.reload()],
  ['it was reloaded offline', (screen) => screen.reload({ isOffline: true })],
])("merges an offline screen's writing with a correction made on another, when %s", async (_name, comeBack) => {
  const { laptop, tablet, writeOn, writing } = await openTwoScreens();
  await writeOn(laptop, 'Teh storm came at night. We');
  await writeOn(laptop, 'Teh storm came at night. We ran.');
  await writeOn(tablet, 'The storm came at night.');
  const back = await comeBack(laptop);
  await back.reconnect();
  expect(await writing()).toBe('The storm came at night. We ran.');
  expect(offered(back)).toEqual([]);
});

it.each(['laptop', 'tablet'])('lets the later of two endings stand, the %s’s, and offers the other', async (later) => {
  const paper = await openTwoScreens('It began.');
  const earlier = later === 'laptop' ? 'tablet' : 'laptop';
  for (const name of [earlier, later]) await paper.writeOn(paper[name], `It began. On the ${name}.`);
  await paper.laptop.reconnect();
  expect(await paper.writing()).toBe(`It began. On the ${later}.`);

  const reloaded = await paper.laptop.reload();
  expect(offered(reloaded)).toEqual([`It began. On the ${earlier}.`]);
  reloaded.sitting.settle(reloaded.sitting.otherVersions[0], true);
  await reloaded.act(() => reloaded.sitting.flush());
  expect(await paper.writing()).toBe(`It began. On the ${earlier}.`);
  expect(offered(await reloaded.reload())).toEqual([]);
});

it('asks nothing about a draft that arrived unanswered, and was then rewritten elsewhere', async () => {
  const { laptop, openScreen, writeOn, writing } = await openTwoScreens('It began.');
  laptop.network.state = 'deaf';
  await writeOn(laptop, 'It began. A bad line.');
  laptop.network.state = 'down';
  await (await openScreen('sat')).write('It began. Something better.');
  const reopened = await laptop.reload();
  await reopened.reconnect();
  expect(await writing()).toBe('It began. Something better.');
  expect(offered(reopened)).toEqual([]);
});

it('loses neither of the drafts that two closed tabs left', async () => {
  const { laptop, tablet, openScreen, writeOn, writing } = await openTwoScreens();
  tablet.network.state = 'down';
  await writeOn(laptop, 'Teh storm came at night. We ran.');
  await writeOn(tablet, 'The storm came at night.');
  const events = [...laptop.shelved.events, ...tablet.shelved.events];
  await (await openScreen('sat', { events, versions: [] })).reconnect();
  expect(await writing()).toBe('The storm came at night. We ran.');
});

it('sends a draft that the first release shelved, which names no base', async () => {
  const { laptop, tablet, openScreen, writeOn, writing } = await openTwoScreens('It began.');
  await writeOn(tablet, 'It started.');
  await writeOn(laptop, 'It began. We ran.');
  const events = laptop.shelved.events.map((event) => ({ ...event, base: undefined }));
  const upgraded = await openScreen('sat', { events, versions: [] });
  await upgraded.reconnect();
  expect(await writing()).toBe('It began. We ran.');
  expect(offered(upgraded)).toEqual(['It started.']);
});

it('shows writing that came after a submit on another screen, and keeps it no longer', async () => {
  const { laptop, tablet, writeOn } = await openTwoScreens('It began.');
  await tablet.submit();
  await writeOn(laptop, 'It began. Too late.');
  await laptop.reconnect();
  expect(offered(laptop)).toEqual(['It began. Too late.']);
  expect(laptop.shelved).toMatchObject({ events: [], versions: [] });
});

it('keeps in a merge every word that either screen added, and none twice', () => {
  const edits = fc.array(fc.record({ place: fc.nat(8), removes: fc.nat(2), adds: fc.nat(2) }), { maxLength: 3 });
  const base = Array.from({ length: 8 }, (_, place) => `old${place}`);
  const edited = (name, changes) =>
    changes.reduce((words, { place, removes, adds }, turn) => {
      const added = Array.from({ length: adds }, (_, slot) => `${name}${turn}${slot}`);
      return words.toSpliced(place, removes, ...added);
    }, base);
  const property = fc.property(edits, edits, (theirEdits, myEdits) => {
    const sides = [edited('their', theirEdits), edited('my', myEdits)];
    const merged = mergeDrafts(...[base, ...sides].map((words) => words.join(' ')));
    fc.pre(merged !== undefined);
    const words = merged.split(' ').filter(Boolean);
    expect(words).toEqual(expect.arrayContaining(sides.flat().filter((word) => !base.includes(word))));
    expect(new Set(words).size).toBe(words.length);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
