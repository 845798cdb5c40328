import type { PaperCells, PaperRow } from './paper-sheet';

const SAME_CHOICES = 'Same as above';

export const SAMPLE_ROWS: PaperCells[] = [
  {
    stem: 'Sample question: type over this row. Which fraction is the largest?',
    ...{ A: '1/2', B: '3/4', C: '2/3', D: '5/8', answer: 'B', marks: '1', topic: 'Fractions' },
    explanation: 'In twenty-fourths they are 12, 18, 16 and 15.',
  },
  {
    passageName: 'wren',
    passageTitle: 'The wren',
    passageText:
      'Sample passage with gaps, which questions 2 and 3 fill. The wren [[2]] at dawn, and [[3]] at dusk. A gap needs no words under Question.',
  },
  { passageName: 'wren', A: 'sings', B: 'sleeps', C: 'swims', answer: 'A', topic: 'Cloze' },
  { passageName: 'wren', A: SAME_CHOICES, answer: 'B', topic: 'Cloze' },
  {
    passageName: 'owl',
    passageTitle: 'The owl',
    passageText: 'Sample passage: type it once, on a row of its own. The owl hunts at night.',
  },
  {
    passageName: 'wren, owl',
    stem: 'Sample question on two passages, with two right answers. Which passage is about a bird?',
    ...{ A: 'The wren', B: 'The owl', C: 'Neither', answer: 'A or B', topic: 'Comparing texts' },
  },
  {
    stem: 'Sample writing task: it has marks, but no choices and no answer. Delete this row if you do not need it.',
    marks: '20',
  },
];

export const GUIDE = [
  'Give each question a row, in order. Type over the sample rows, or delete them. Leave empty any column that you do not need. Alt+Enter starts a new line in a cell.',
  'Choices: fill two to eight of A to H. A writing task has no choices and no Answer, and needs its Marks. Other questions are worth 1 unless Marks says more.',
  `Choices that repeat: type "${SAME_CHOICES}" in A, or merge each choice's cell down its rows.`,
  'Answer: the right letter. Where more than one is right, type "A or B".',
  'A passage: type it once under Passage text, on a row of its own. Give it a short Passage name, and a Passage title for children to see.',
  'A question on a passage: put that name under Passage name. For several extracts, put commas between their names.',
  'A gap: type [[7]] in the passage where question 7 fills it. Count only the rows that are questions. That question names the passage, and needs no words.',
  "Image: a picture's file name, shown under the row's words. A file name alone in a choice makes a picture choice. Select the files when you upload this sheet.",
  'Topic: reports add up marks by topic, so spell each one the same way every time.',
  'Voided: Yes leaves the question out of every score.',
];

const LONG_TEXTS = ['stem', 'passageText', 'explanation'] as const;

export const holdsSample = (row: PaperRow): boolean =>
  SAMPLE_ROWS.some((sample) => LONG_TEXTS.some((column) => row[column] === sample[column]));
