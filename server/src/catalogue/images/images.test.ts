import { DAY } from '@tracker/core/rules/time';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { choiceQuestions, openFamily } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
import { noise, samplePng, uploadImage } from '../../testing/images';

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
  const [{ bytes }] = await rowsOf(college, 'images');
  expect((await read()).stemHtml).toBe(
    `<p><img src="data:image/png;base64,${bytes.toString('base64')}" alt="A &quot;dot&quot;"> [image: Far]</p>\n`,
  );
  expect(await sharp(bytes).raw().toBuffer()).toEqual(await sharp(samplePng()).raw().toBuffer());
});

it('refuses what is not an image, what is too large, and a parent', async () => {
  const { college, parent } = await openFamily();
  const svg = await uploadImage(college, 'drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  expect([svg.status, svg.body.error.message]).toEqual([400, '"drawing" is not a PNG, JPEG, GIF or WebP image']);
  expect((await uploadImage(college, 'empty', Buffer.alloc(0))).status).toBe(400);
  expect((await uploadImage(college, 'cut', samplePng().subarray(0, 9))).status).toBe(400);
  expect(
    (await uploadImage(college, 'cut', (await noise(50).png().toBuffer()).subarray(0, 999))).body.error.message,
  ).toMatch(/damaged/);
  expect((await uploadImage(college, 'largest', Buffer.concat([samplePng()], 5 * MB))).status).toBe(200);
  expect((await uploadImage({ course: parent }, 'dot')).status).toBe(401);
});

it('refuses a question that shows more than 5 MB, counting each showing wherever it is', async () => {
  const { college, save, read } = await openIllustrated({});
  await uploadImage(college, 'small', await noise(60).png().toBuffer());
  await uploadImage(college, 'large', await noise(200).png().toBuffer());
  const half = '![](large) '.repeat(25);
  const twice = [...'AB'].map((key) => ({ key, textMd: `~~~\n${half}` }));
  for (const changes of [
    { stemMd: '![](small) '.repeat(1000) },
    { stemMd: half, explanationMd: half },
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
  const { status, body } = await uploadImage(college, 'dot', await noise(60).png().toBuffer());
  expect([status, body.error.message]).toEqual([413, expect.stringMatching(/^Question 1 of paper "trial" would/)]);
  expect(await read()).toEqual(before);
});

it('turns a photograph upright, shrinks it and drops its metadata, and keeps an animation moving', async () => {
  const { college } = await openFamily();
  const photo = noise(400, 300)
    .resize(2400)
    .withExif({ IFD0: { Make: 'Sample phone' } })
    .withMetadata({ orientation: 6 });
  await uploadImage(college, 'photo', await photo.jpeg().toBuffer());
  const frames = await Promise.all([noise(20), noise(20)].map((frame) => frame.png().toBuffer()));
  await uploadImage(
    college,
    'moving',
    await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer(),
  );
  const stored = Object.fromEntries((await rowsOf(college, 'images')).map(({ id, bytes }) => [id, bytes]));
  const { width, height, exif } = await sharp(stored.photo).metadata();
  expect([Math.round((100 * width) / height), exif]).toEqual([75, undefined]);
  expect(stored.photo.length).toBeLessThanOrEqual(160_000);
  expect((await sharp(stored.moving).metadata()).pages).toBe(2);
});

it('removes an image once no version of any paper has named it for a week', async () => {
  const { college, save } = await openIllustrated({ stemMd: '![](in-old-version)' });
  for (const id of ['in-old-version', 'in-choice', 'late', 'stray']) await uploadImage(college, id);
  const choices = [...'AB'].map((key) => ({ key, textMd: '![](\nin-choice)' }));
  const after = async (milliseconds) => {
    college.clock.advance(milliseconds);
    await college.server.sweep();
    return (await rowsOf(college, 'images')).map(({ id }) => id).sort();
  };
  await save({ choices });
  await after(0);
  expect(await after(7 * DAY - 1)).toHaveLength(4);
  await save({ choices, explanationMd: '![](late)' });
  expect(await after(1)).toEqual(['in-choice', 'in-old-version', 'late']);
});
