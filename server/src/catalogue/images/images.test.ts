import { expect, it } from 'vitest';
import { choiceQuestions, openFamily } from '../../testing/college';
import { samplePng, uploadImage } from '../../testing/images';

const MB = 2 ** 20;

async function openIllustrated(fields) {
  const { college, parent, trial } = await openFamily('A');
  const paper = (changes) => ({
    ...{ courseId: 'selective', title: 'Shapes', subject: 'maths', kind: 'trial', allowedSeconds: 60 },
    questions: [{ ...choiceQuestions('A')[0], ...changes }],
  });
  const save = (changes) => college.course.send('PUT', '/course/papers/trial', paper(changes));
  await save(fields);
  await college.sit('sat', trial, 'A');
  return { college, parent, save, read: () => parent.get('/questions/trial.1?attempt=sat') };
}

it('draws an uploaded image from a data URI, and any other as its description', async () => {
  const { college, read } = await openIllustrated({ stemMd: '![A "dot"](dot) ![Far](https://example.com/a.png)' });
  await uploadImage(college, 'dot');
  expect((await read()).stemHtml).toBe(
    `<p><img src="data:image/png;base64,${samplePng().toString('base64')}" alt="A &quot;dot&quot;"> [image: Far]</p>\n`,
  );
});

it('refuses what is not an image, what is too large, and a parent', async () => {
  const { college, parent } = await openFamily();
  const svg = await uploadImage(college, 'drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  expect([svg.status, svg.body.error.message]).toEqual([400, '"drawing" is not a PNG, JPEG, GIF or WebP image']);
  expect((await uploadImage(college, 'empty', Buffer.alloc(0))).status).toBe(400);
  expect((await uploadImage(college, 'cut', samplePng(9))).status).toBe(400);
  expect((await uploadImage(college, 'largest', samplePng(5 * MB))).status).toBe(200);
  expect((await uploadImage({ course: parent }, 'dot')).status).toBe(401);
});

it('refuses a question that shows more than 5 MB, counting each showing wherever it is', async () => {
  const { college, save, read } = await openIllustrated({});
  await uploadImage(college, 'small', samplePng(10_000));
  await uploadImage(college, 'large', samplePng(3 * MB));
  const twice = [...'AB'].map((key) => ({ key, textMd: '~~~\n![](large)' }));
  for (const changes of [
    { stemMd: '![](small) '.repeat(1000) },
    { stemMd: '![](large)', explanationMd: '![](large)' },
    { choices: twice },
  ]) {
    const { status, body } = await save(changes);
    expect([status, body.error.message]).toEqual([413, expect.stringMatching(/^Question 1 would show more than 5 MB/)]);
  }
  expect((await read()).stemHtml).toBe('<p>Sample question 1</p>\n');
});

it('refuses an upload that would take a saved question past the limit, and keeps the old image', async () => {
  const { college, read } = await openIllustrated({ explanationMd: '![](dot) '.repeat(1000) });
  await uploadImage(college, 'dot');
  const before = await read();
  const { status, body } = await uploadImage(college, 'dot', samplePng(MB));
  expect([status, body.error.message]).toEqual([413, expect.stringMatching(/^Question 1 of paper "trial" would/)]);
  expect(await read()).toEqual(before);
});
