import { expect, it } from 'vitest';
import { client } from '../../testing/client';
import { choiceQuestions, openFamily, WRITING_TASK } from '../../testing/college';
import { noise, uploadImage } from '../../testing/images';
import { setTrial } from '../../testing/trials';

const [QUESTION] = choiceQuestions('A');
const about = (passageIds, more?) => ({ ...QUESTION, passageIds, ...more });
const READING = {
  passages: [
    { id: 'a', title: 'Extract A', textMd: 'The first. ![A map](map)' },
    { id: 'b', title: 'Extract B', textMd: 'The second.' },
    { id: 'cloze', title: '', textMd: 'The sea was [[6]] and grey.' },
  ],
  questions: [
    ...[['a'], ['b'], ['a', 'b'], [], []].map((ids) => about(ids, { explanationMd: '![Working](working) secret' })),
    about(['cloze'], { stemMd: '', choices: [...'ABCDEFGH'].map((key) => ({ key, textMd: key })), correctKey: 'H' }),
  ],
};

async function openReading() {
  const { college, parent, trial } = await openFamily();
  await college.paper('trial', '', READING);
  await college.begin('sat', trial);
  return { college, parent, student: await college.student('kid') };
}

it('takes a paper with passages and gaps to the child in one reply, to Live in sections, and to the parent', async () => {
  const { college, parent, student } = await openReading();
  const { body, text, headers } = await student.send('GET', '/student/attempts/sat/questions');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(text).not.toMatch(/secret|correct/i);
  expect(body.passages[2].html).toContain('<span class="gap" data-gap="6">');
  expect(body.questions.slice(4)).toMatchObject([
    { passageIds: [], fillsGap: false },
    { passageIds: ['cloze'], fillsGap: true },
  ]);
  expect(
    (await student.send('GET', '/student/attempts/sat/questions', undefined, { 'accept-encoding': 'identity' })).text,
  ).toBe(text);
  expect((await parent.get('/attempts/sat/live')).paper.sections).toEqual([
    { title: 'Extract A · Extract B', from: 1, to: 3 },
    { title: null, from: 4, to: 5 },
    { title: null, from: 6, to: 6 },
  ]);

  await college.record('sat', { type: 'answer', questionIndex: 6, chosenKey: 'H' }, { type: 'submit' });
  expect((await student.send('GET', '/student/attempts/sat/questions')).status).toBe(409);
  expect(await parent.get('/questions/trial.6?attempt=sat')).toMatchObject({
    correct: true,
    fillsGap: true,
    passages: [body.passages[2]],
  });
  expect((await parent.get('/questions/trial.3?attempt=sat')).passages.map(({ title }) => title)).toEqual([
    'Extract A',
    'Extract B',
  ]);
});

it('serves an image only to a child who is sitting a paper that shows it, at an address that follows its bytes', async () => {
  const { college, student } = await openReading();
  const address = async () =>
    /src="([^"]+)"/.exec((await student.get('/student/attempts/sat/questions')).passages[0].html)?.[1];
  expect(await address()).toBeUndefined();
  for (const id of ['map', 'working']) await uploadImage(college, id);
  const first = await address();
  await uploadImage(college, 'map', await noise(8).png().toBuffer());
  expect(await address()).not.toBe(first);

  await college.child('classmate');
  const statusFor = async (who, path) => (await who.send('GET', path)).status;
  expect(await statusFor(student, await address())).toBe(200);
  expect(await statusFor(student, '/student/images/working')).toBe(404);
  expect(await statusFor(await college.student('classmate'), first)).toBe(404);
  await college.record('sat', { type: 'submit' });
  expect(await statusFor(student, first)).toBe(404);
});

it('lets no browser keep an image that was fetched with a code', async () => {
  const { college } = await openFamily();
  await uploadImage(college, 'map');
  await college.paper('trial', '', READING);
  const trial = await setTrial(college, ['trial']);
  const { token } = await college.anyone.post('/student/sign-in', { code: await trial.code('kid') });
  const atCollege = client(college.url, token);
  await trial.start(atCollege, 'trial');
  const { status, headers } = await atCollege.send('GET', '/student/images/map');
  expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
});

it('refuses passages, gaps and questions that do not fit together, and names the cause', async () => {
  const { college } = await openFamily();
  const passage = (textMd) => [{ id: 'p', title: '', textMd }];
  for (const [passages, questions, cause] of [
    [[], [about(['p'])], 'Question 1 names the passage "p"'],
    [passage('Text'), [QUESTION], 'named by no question'],
    [[...passage('One'), ...passage('Two')], [about(['p'])], 'given twice'],
    [passage('[[2]]'), [about(['p'])], 'there is no question 2'],
    [passage('[[1]] [[1]]'), [about(['p'])], 'repeats the gap'],
    [passage('[[2]]'), [about(['p']), QUESTION], 'question 2 does not name it'],
    [passage('[[1]]'), [{ ...WRITING_TASK, passageIds: ['p'] }], 'has no choices'],
    [passage('Text'), [about(['p'], { stemMd: ' ' })], 'has no words'],
    [[], [{ ...QUESTION, alsoCorrect: ['H'] }], 'alsoCorrect'],
    [[], [{ ...QUESTION, voided: true }], 'not voided'],
  ]) {
    await expect(college.paper('faulty', '', { passages, questions })).rejects.toThrow(cause.replaceAll('"', '\\"'));
  }
});
