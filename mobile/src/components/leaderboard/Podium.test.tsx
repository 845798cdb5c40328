import { render, screen } from '@testing-library/react-native';

import { sampleRows } from '@/testing/sampleBoard';

import { Emblem } from './Emblem';
import { Podium } from './Podium';
import { ordinal, placesOf } from './wording';

/** The steps from left to right. */
function steps(...rows) {
  render(<Podium places={placesOf(sampleRows(...rows))} />);
  return screen.getAllByLabelText(/marks$/).map(({ props }) => props['aria-label']);
}

it('puts the leader in the middle, and nobody from fourth down', () => {
  expect(steps([1, 'A', 9], [2, 'B', 8], [3, 'C', 7], [4, 'D', 6])).toEqual([
    '2nd, B, 8 marks',
    '1st, A, 9 marks',
    '3rd, C, 7 marks',
  ]);
  expect(screen.queryByText(/more/)).toBeNull();
});

it('shows only those who are ranked when there are fewer than three', () => {
  expect(steps([1, 'A', 9], [null, 'B', 0], [null, 'C', 0])).toEqual(['1st, A, 9 marks']);
});

it('gives no silver after a tie for first', () => {
  expect(steps([1, 'A', 9], [1, 'B', 9], [3, 'C', 7]).join()).toMatch(/^Equal 1st, B.*Equal 1st, A.*3rd, C/);
});

it('counts those whom a tie leaves off, and keeps the parent’s own child on', () => {
  const shown = steps([1, 'A', 9], [2, 'B', 8], [2, 'C', 8], [2, 'D', 8], [2, 'Swift Wombat', 8], [6, 'E', 2]);
  expect(shown[2]).toBe('Equal 2nd, Swift Wombat, your child, 8 marks');
  expect(screen.getByText('2 more are also equal 2nd')).toBeOnTheScreen();
});

it('writes ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 102, 111, 1003].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th 1,003rd',
  );
});

it('draws the same emblem for the same nickname, and varies it between nicknames', () => {
  const drawn = (nickname) => JSON.stringify(render(<Emblem nickname={nickname} />).toJSON());
  const nicknames = ['Calm Koala', 'Bold Bilby', 'Keen Kelpie', 'Jolly Gecko', 'Cosy Quoll'];
  expect(nicknames.map(drawn)).toEqual(nicknames.map(drawn));
  expect(new Set(nicknames.map(drawn)).size).toBe(nicknames.length);
});
