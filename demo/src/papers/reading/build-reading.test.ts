import { passageFaults, sectionsOf } from '@tracker/server/catalogue/papers/passages';
import { renderPassage } from '@tracker/server/platform/rich-text/markdown';
import { expect, it } from 'vitest';
import { buildTimetable } from '../../timetable';
import { buildPaper } from '../build-paper';

it.each([
  ['oc', 1, [6, 8, 5, 6, 8]],
  ['oc', 2, [6, 8, 5, 6, 8]],
  ['selective', 1, [8, 8, 6, 6, 10]],
  ['selective', 2, [8, 8, 6, 6, 10]],
])('%s trial %i has a pair, a cloze, a poem, sentence gaps and four extracts', (track, number, lengths) => {
  const { body } = buildPaper(track, 'reading', 'trial', number);
  expect(passageFaults(body)).toEqual([]);
  const sections = sectionsOf(body).map(({ from, to }) => body.questions.slice(from - 1, to));
  expect(sections.map(({ length }) => length)).toEqual(lengths);
  expect(sections.map(([{ passageIds }]) => passageIds.length)).toEqual([2, 1, 1, 1, 4]);

  const [, , cloze, poem, gapped] = body.passages.map(({ textMd }) => renderPassage(textMd));
  expect([cloze, gapped].map((html) => html.match(/data-gap/g).length)).toEqual([8, 6]);
  expect(poem).toContain('class="spaces"');

  const [sentences, matching] = sections.slice(3).map((questions) => questions.map(({ correctKey }) => correctKey));
  expect([new Set(sentences).size, new Set(matching).size]).toEqual([6, 4]);
});

it('gives homework two passages, each shared by five questions', () => {
  const { body } = buildPaper('oc', 'reading', 'homework', 1);
  expect(passageFaults(body)).toEqual([]);
  expect(sectionsOf(body)).toMatchObject([{ to: 5 }, { to: 10 }]);
});

it.each(['oc', 'selective'])('sets %s an open trial whose texts were not in the one just sat', (track) => {
  const { pastTrial, tasks } = buildTimetable(track, '2027-03-10');
  const [sat, open] = [pastTrial.papers, tasks.map(({ paper }) => paper)]
    .map((papers) => papers.findLast(({ body }) => body.subject === 'reading' && body.kind === 'trial'))
    .map(({ body }) => body.passages.map(({ textMd }) => textMd));
  expect(open.filter((text) => sat.includes(text))).toEqual([]);
});
