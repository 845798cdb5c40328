import { strFromU8, unzipSync } from 'fflate';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { choiceQuestions, openCollege, openFamily, WRITING_TASK } from '../../../testing/college';
import { openDesk, PAPER_DETAILS as DETAILS, paperSheet as sheet, rowsOf } from '../../../testing/desk';
import { readPaper } from './queries';

const picture = async (name, text = name) => new File([await QRCode.toBuffer(text)], name);
const questionsAt = async (college, path) =>
  (await readPaper(college.server.services.store.db, path.split('/').at(-1))).questions;

it('previews a paper with its images and maths, and saves it only when told', async () => {
  const college = await openCollege();
  const desk = await openDesk(college);
  const preview = await desk.post('/desk/add-paper', {
    ...DETAILS,
    file: sheet(
      '"Is\u00A03 < 4, or \\(\\frac12\\)?",figure 1,shape.png,$5,,(b),,2',
      'Describe a day.,,,,,,,20',
      'Total,,,,,,,22',
    ),
    images: [await picture('Figure 1.PNG'), await picture('shape.png'), await picture('spare.png')],
  });
  expect(preview.text).toMatch(/Images that no question names: "spare.png".*Is 3 < 4.*Answer: B/);
  expect(preview.markup).toContain('<mfrac>');
  const sources = [...preview.markup.matchAll(/<img src="([^"]+)"/g)].map(([, source]) => source);
  expect(sources).toHaveLength(2);
  const pixelsOf = (png) => sharp(png).raw().toBuffer();
  expect(
    (await pixelsOf((await desk.get(sources[1])).bytes)).equals(await pixelsOf(await QRCode.toBuffer('shape.png'))),
  ).toBe(true);
  expect(await rowsOf(college, 'papers')).toEqual([]);

  const path = await desk.submit('/desk/add-paper', preview.hidden);
  expect(await questionsAt(college, path)).toMatchObject([
    { stemMd: expect.stringMatching(/^Is 3/), correctKey: 'B', marks: 2 },
    { choices: [], marks: 20 },
  ]);
  expect(await desk.submit('/desk/add-paper', preview.hidden)).toBe(path);
  const again = await desk.post('/desk/add-paper', { ...DETAILS, file: sheet('Q,,x,y,,A,,') });
  expect(again.faultBeside('title')).toContain('This course has a paper with this title');
  expect(await rowsOf(college, 'papers')).toMatchObject([{ allowedSeconds: 2400, maxScore: 2200 }]);
});

it("reads a workbook's numbers as Excel shows them, and refuses a fraction that became a date", async () => {
  const college = await openCollege();
  const desk = await openDesk(college);
  const workbook = async (...choices) =>
    new File(
      [
        await writeWorkbook([
          [...'ABCDE', 'Question', 'Answer'],
          [...choices, 'Sample', 'A'],
        ]).toBuffer(),
      ],
      'paper.xlsx',
    );
  const shown = [
    { value: 0.25, format: '0%' },
    { value: 1.75, format: '# ?/?' },
    { value: 2.5, format: '"$"#,##0.00' },
    0.1 + 0.2,
    123456789012,
  ];
  const path = await desk.previewAndSave('/desk/add-paper', { ...DETAILS, file: await workbook(...shown) });
  const [{ choices }] = await questionsAt(college, path);
  expect(choices.map(({ textMd }) => textMd)).toEqual(['25%', '1 3/4', '$2.50', '0.3', '123456789012']);

  const file = await workbook(1, { value: new Date('2027-02-01'), format: 'd-mmm' }, 3, 4, 5);
  expect((await desk.post('/desk/add-paper', { ...DETAILS, file })).text).toContain('2 B was turned into a date');
});

it('refuses a faulty paper whole, with every row, and keeps the details', async () => {
  const college = await openCollege();
  const desk = await openDesk(college);
  const rows = [
    [',,x,y,,A,,', 'Question must not be empty'],
    ['7,,x,y,,A,,', 'Question holds only a number'],
    ['Q,,x,y,,C,,', 'Answer must be one of the letters A, B, not "C"'],
    ['Q,,x,,z,A,,', 'Choice B is empty'],
    ['Q,,x,,,A,,', 'Choices must be two or more'],
    ['Q,,,,,A,,', 'There is an Answer but no choices'],
    ['Q,,,,,,,', 'With no choices this is a writing task'],
    ['Q,,x,y,,A,,1.5', 'Marks must be a whole number'],
    ['Q,,x,1-Feb,,A,,', 'Choice B is 1-Feb'],
    ['Q,lost.png,x,y,,A,,', 'The image "lost.png" was not uploaded'],
  ];
  const file = sheet(...rows.map(([row]) => row), 'Q,here.png,x,y,,A,,');
  const page = await desk.post('/desk/add-paper', { ...DETAILS, file, images: await picture('here.png') });
  for (const [slot, [, cause]] of rows.entries()) expect(page.text).toContain(`${slot + 2} ${cause}`);
  expect(page.markup).toContain('value="Sample paper"');

  const images = new File(['not a picture'], 'here.png');
  const unreadable = await desk.post('/desk/add-paper', { ...DETAILS, file: sheet('Q,here.png,x,y,,A,,'), images });
  expect(unreadable.faultBeside('images')).toContain('"here.png" is not a PNG');
  expect([await rowsOf(college, 'papers'), await rowsOf(college, 'images')]).toEqual([[], []]);
});

it('downloads a paper with no formula in it, takes that file back unchanged, and refuses the samples of the template', async () => {
  const college = await openCollege();
  await college.course.put('/course/images/figure', await QRCode.toBuffer('figure'));
  const [question] = choiceQuestions('A');
  const choices = ['=1+1', '1/2', '007', '-3', '@home'].map((textMd, slot) => ({ key: 'ABCDE'[slot], textMd }));
  const questions = [{ ...question, stemMd: '=SUM(A1)\n\n![A grid](figure)', choices }, WRITING_TASK];
  await college.paper('trial', '', { questions });
  const desk = await openDesk(college);
  const { bytes } = await desk.get('/desk/papers/trial/sheet');
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
  const copy = await desk.previewAndSave('/desk/add-paper', { ...DETAILS, file: new File([bytes], 'paper.xlsx') });
  expect(await questionsAt(college, copy)).toEqual(questions);

  const file = new File([(await desk.get('/desk/add-paper/template')).bytes], 'paper.xlsx');
  const template = await desk.post('/desk/add-paper', { ...DETAILS, title: 'Template', file });
  expect(template.text.match(/\d+(?= This row still holds the template)/g)).toEqual(['2', '3', '6', '7', '8']);
});

it('marks a paper again when its key is corrected, on its page or by a new file', async () => {
  const { college, parent, trial } = await openFamily('AB');
  const choices = [...'xyz'].map((textMd, slot) => ({ key: 'ABC'[slot], textMd }));
  await college.paper('trial', '', {
    questions: [...'AB'].map((correctKey) => ({ stemMd: 'Q', choices, correctKey, explanationMd: '', marks: 1 })),
  });
  await college.sit('sat', trial, 'AC');
  const score = async () => (await parent.get('/attempts/sat/report')).score;
  const desk = await openDesk(college);
  expect(await score()).toBe(1);
  await desk.submit('/desk/papers/trial/questions/2', { correctKey: 'C', explanationMd: '' });
  expect(await score()).toBe(2);

  const shorter = await desk.post('/desk/papers/trial/edit', { ...DETAILS, file: sheet('Q,,x,y,z,B,,') });
  expect(shorter.faultBeside('file')).toContain('must keep its 2 questions');
  const preview = await desk.post('/desk/papers/trial/edit', {
    ...DETAILS,
    file: sheet('Q,,x,y,z,B,,', 'Q,,x,y,z,C,,'),
  });
  expect(preview.text).toContain('Question 1: the answer A becomes B.');
  expect(await score()).toBe(2);
  await desk.submit('/desk/papers/trial/edit', preview.hidden);
  expect(await score()).toBe(1);
});

it('keeps the form as typed after Cancel on a preview, and after a file that is too large', async () => {
  const desk = await openDesk(await openCollege());
  const preview = await desk.post('/desk/add-paper', { ...DETAILS, file: sheet('Q,,x,y,,A,,') });
  const cancelled = await desk.post('/desk/add-paper?cancel=preview', preview.hidden);
  const refused = await desk.post('/desk/add-paper', { ...DETAILS, file: sheet('x'.repeat(6_000_000)) });
  expect(refused.faultBeside('file')).toBe('paper.csv is larger than 5 MB.');
  for (const { markup } of [cancelled, refused])
    expect(markup).toMatch(/value="Sample paper".*value="maths" selected/s);
});

it('takes a photograph that is larger than a sheet may be, and stores it small', async () => {
  const college = await openCollege();
  const desk = await openDesk(college);
  const create = { width: 1600, height: 1200, channels: 3, background: 'teal' };
  const images = new File([await sharp({ create }).png({ compressionLevel: 0 }).toBuffer()], 'photo.png');
  expect(images.size).toBeGreaterThan(5 * 2 ** 20);
  await desk.previewAndSave('/desk/add-paper', { ...DETAILS, file: sheet('Q,photo,x,y,,A,,'), images });
  expect((await rowsOf(college, 'images'))[0].bytes.length).toBeLessThan(160_000);
});
