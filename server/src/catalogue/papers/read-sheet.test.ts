import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { writeWorkbook } from '../../platform/spreadsheets/write-workbook';
import { readingSheetCsv } from '../../testing/reading-sheet';
import { PAPER_SHEET } from './paper-sheet';
import { readPaperSheet } from './read-sheet';
import { SheetImages } from './sheet-images';
import { SAMPLE_ROWS } from './sheet-samples';
import { writePaperSheet } from './write-sheet';

const readBytes = (bytes, stored?) => readPaperSheet(bytes, new SheetImages([], new Set()), stored);
const read = (...lines) => readBytes(Buffer.from(lines.join('\n')));
const faultOf = (...lines) => read(...lines).catch(({ message }) => message);
const WITH_PASSAGES = 'Passage name,Passage text,Question,A,B,Answer';

it('reads a Reading paper, and gives the same again from its download', async () => {
  const { passages, questions, cautions } = await read(`${readingSheetCsv()}\r\nTotal`);
  expect([passages.length, questions.length, cautions]).toEqual([8, 38, []]);
  expect(questions[0]).toMatchObject({ passageIds: ['ferry', 'bridge'], topic: 'Detail' });
  expect(questions[27]).toMatchObject({ stemMd: '', correctKey: 'B', choices: questions[22].choices });
  expect(questions[27].choices).toHaveLength(7);
  expect(await readBytes(await writePaperSheet({ passages, questions }))).toMatchObject({ passages, questions });
});

it("takes back unchanged a platform's paper that no office would type", async () => {
  const choices = [
    { key: 'C', textMd: 'notes.png' },
    { key: 'A', textMd: '1-Feb' },
    { key: 'E', textMd: 'A or C' },
  ];
  const question = { choices, correctKey: 'A', explanationMd: ' one\r\ntwo\n', marks: 2 };
  const stored = {
    passages: [
      { id: 'p.1', title: '', textMd: '10\u00A0km to the cafe\u0301' },
      { id: 'P.1', title: 'Other', textMd: '  Fill\n[[1]] ![Not sent yet](later)' },
    ],
    questions: [
      { ...question, stemMd: '', passageIds: ['P.1'], alsoCorrect: ['C'], topic: 'Cloze' },
      { ...question, stemMd: '7', passageIds: ['P.1', 'p.1'], voided: true },
    ],
  };
  const { passages, questions } = await readBytes(await writePaperSheet(stored), stored);
  expect({ passages, questions }).toEqual(stored);
});

it("would read the template's rows once they are typed over", async () => {
  const rows = SAMPLE_ROWS.map((cells) =>
    Object.keys(PAPER_SHEET.columns).map((column) => cells[column]?.replace(/^(Sample|In) /, 'Our ') ?? ''),
  );
  const { questions } = await readBytes(await writeWorkbook(Object.values(PAPER_SHEET.columns), rows));
  expect(questions.map(({ correctKey }) => correctKey)).toEqual(['B', 'A', 'B', 'A', null]);
});

it('shares a passage and choices that are merged down their questions', async () => {
  const tall = (value) => ({ value, rowSpan: 2 });
  const { passages, questions } = await readBytes(
    await writeExcelFile([
      WITH_PASSAGES.split(','),
      [tall('Nell’s day'), tall('[[1]] then [[2]]'), '', tall('up'), tall('down'), 'A'],
      [null, null, '', null, null, 'B'],
    ]).toBuffer(),
  );
  expect(passages).toHaveLength(1);
  expect(questions[1]).toEqual({ ...questions[0], correctKey: 'B', passageIds: [passages[0].id] });
});

it.each([
  [['p,Text,,,,', 'q,,Why?,x,y,A'], 'Row 3: no row has the Passage text for "q"'],
  [['p,Text,,,,', ',,Why?,x,y,A'], 'Row 2: the passage "p" is named by no question'],
  [['p,Text,,,,', 'p,Other,Why?,x,y,A'], 'Row 3: row 2 has another passage named "p"'],
  [[',Text,Why?,x,y,A'], 'Row 2: a passage needs one Passage name'],
  [['p,A [[3]],,,,', 'P,,,x,y,A'], 'there is no question 3\nRow 3: question 1 has no words'],
  [[',,Why?,Same as above,,A'], 'Row 2: Choices must be two or more'],
])('names the row of a fault in %j', async (rows, fault) => {
  expect(await faultOf(WITH_PASSAGES, ...rows)).toContain(fault);
});

it.each([
  ['frog,whale,trout,Whale', 'B'],
  ['emu,bat,moth,1', 'A'],
  ['4,5,6,6', 'C'],
  ['1,2,3,2', 'B'],
  ['2,4,5,Option 2', 'B'],
  ['B,A,C,A', 'A'],
  ['F,G,H,G', 'B'],
  ['2,4,5,"B, a"', 'BA'],
  ['x,y,A and B,Option A or Option B', 'AB'],
])('reads the answer of %s as %s', async (cells, letters) => {
  const [{ correctKey, alsoCorrect = [] }] = (await read('Question,Option 1,Option 2,Option 3,Answer', `Q,${cells}`))
    .questions;
  expect([correctKey, ...alsoCorrect].join('')).toBe(letters);
});

it.each(['2,4,5,2', '$2.00,$4,$5,2', '2 cm,4 cm,5 cm,2', 'two,four,five,2', 'x,x,y,x', 'x,y,A and B,A and B'])(
  'does not guess the answer of %s',
  async (cells) => expect(await faultOf('Question,A,B,C,Answer', `Q,${cells}`)).toMatch(/Row 2: Answer .* could mean/),
);

it("leaves an office's own columns and sheets alone", async () => {
  const { passages, questions, cautions } = await readBytes(
    await writeExcelFile([
      { sheet: 'Scheme', data: [['Question', 'Marks']] },
      {
        sheet: 'Paper',
        data: [
          ['Question'],
          ['Passage', 'Passage text', 'Question', 'A', 'B', 'Answer', 'Topic', 'Void'],
          [
            'Book 2',
            'page 14',
            '  up\ndown',
            'x',
            'y',
            'A',
            'long '.repeat(20),
            { value: new Date(0), format: 'd-mmm' },
          ],
        ],
      },
    ]).toBuffer(),
  );
  expect(passages).toEqual([]);
  expect(questions).toEqual([
    { stemMd: '  up\ndown', choices: expect.any(Array), correctKey: 'A', explanationMd: '', marks: 1 },
  ]);
  expect(cautions.join()).toMatch(/Voided is not read.*Topic is not read.*"Passage", "Passage text"/);
});

it('needs an Answer column only for choices, and names the columns that it could not read', async () => {
  expect((await read('Question;Marks', 'Describe a day.;20')).questions).toMatchObject([{ choices: [], marks: 20 }]);
  expect(await faultOf('Question,A,B,Right', 'Q,x,y,A')).toMatch(/no heading for Answer.*"Right"/);
  expect(await faultOf('Question,First,Second,Answer', 'Q,x,y,A')).toMatch(/for the choices.*"First", "Second"/);
});
