import { expect, it } from 'vitest';
import { dueText, questionList } from './words';

it.each([
  [[4], 'question 4'],
  [[2, 3], 'questions 2 and 3'],
  [[1, 3, 4, 7, 8, 9, 10], 'questions 1, 3, 4 and 7 to 10'],
])('names %j as "%s"', (indexes, text) => expect(questionList(indexes)).toBe(text));

it.each([
  ['2027-03-09', /^Was due Tue,? 9 Mar$/],
  ['2027-03-10', /^Due today$/],
  ['2027-03-11', /^Due tomorrow$/],
  ['2027-03-14', /^Due Sun,? 14 Mar$/],
])('describes work due %s on 10 March', (dueDate, text) => expect(dueText(dueDate, '2027-03-10')).toMatch(text));
