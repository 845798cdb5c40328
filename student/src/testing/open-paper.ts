import { choiceQuestions, openFamily, WRITING_TASK } from '@tracker/server/testing/college';
import { setTrial } from '@tracker/server/testing/trials';
import { onTestFinished } from 'vitest';
import { createApi } from '../api';
import { Sitting } from '../saving/sitting';

const asStored = (value) => JSON.parse(JSON.stringify(value));

/** A paper of three choices and a writing task, on the real server, and screens whose network can be broken. */
export async function openPaper({ isInTrial = false } = {}) {
  const { college, parent, trial } = await openFamily('ABC', { running: true });
  await college.paper('trial', '', { questions: [...choiceQuestions('ABC'), WRITING_TASK] });
  const { token } = await college.student('kid');
  const api = createApi(college.url, token, () => {});

  async function openScreen(id, shelved = { events: [], versions: [] }, copy = undefined) {
    const network = { state: copy ? 'down' : 'up', sent: [] };
    const own = createApi(college.url, token, () => {});
    const call =
      (name) =>
      async (attemptId, ...rest) => {
        if (network.state === 'down') throw new TypeError('No network');
        if (name === 'sendEvents') network.sent.push(...rest[0]);
        const reply = await own[name](attemptId, ...rest);
        if (network.state === 'deaf') throw new TypeError('The reply was lost');
        return reply;
      };
    const screenApi = { ...own, sendEvents: call('sendEvents'), sheet: call('sheet'), pulse: call('pulse') };
    const shelf = {
      take: () => shelved.events,
      keep: (events) => Boolean((shelved.events = asStored(events))),
      ownLastAt: () => shelved.ownLastAt ?? null,
      keepOwnLastAt: (at) => (shelved.ownLastAt = at),
      ownAnswerAt: () => shelved.ownAnswerAt ?? null,
      keepOwnAnswerAt: (at) => (shelved.ownAnswerAt = at),
      versions: () => asStored(shelved.versions),
      keepVersion: (version) => (shelved.versions = [...shelved.versions, version]),
      dropVersion: ({ at }) => (shelved.versions = shelved.versions.filter((version) => version.at !== at)),
    };
    const sitting = new Sitting(id, copy ?? { sheet: await api.sheet(id) }, screenApi, shelf);
    onTestFinished(() => sitting.noteGone());
    await sitting.send();

    const act = (action) => {
      action();
      return sitting.send();
    };
    return {
      sitting,
      network,
      shelved,
      api: screenApi,
      act,
      pick: (questionIndex, chosenKey) => act(() => sitting.record({ type: 'answer', questionIndex, chosenKey })),
      submit: () => act(() => sitting.record({ type: 'submit' })),
      write(text) {
        sitting.write(4, text);
        return act(() => sitting.flush());
      },
      reconnect: () => act(() => (network.state = 'up')),
      /** With no network, the page starts from its copy of the sheet. */
      reload({ isOffline = false } = {}) {
        network.state = 'down';
        const kept = asStored({ sheet: sitting.sheet, clockOffset: sitting.clock.offset });
        return openScreen(id, { ...shelved }, isOffline ? kept : undefined);
      },
    };
  }

  const exam = isInTrial && (await setTrial(college, ['trial']));
  await college.begin('sat', exam ? exam.attempt('kid', 'trial') : trial);
  const picks = async (id = 'sat') => (await api.sheet(id)).answers.slice(0, 3).map(({ chosenKey }) => chosenKey);
  const writing = async () => (await api.sheet('sat')).answers[3].writtenText;
  /** Moves the server's clock on, and these screens' with it. */
  const pass = (milliseconds, ...screens) => {
    college.clock.advance(milliseconds);
    for (const { sitting } of screens) sitting.clock.note(college.clock());
  };
  return { college, parent, trial, exam, api, openScreen, picks, writing, pass };
}
