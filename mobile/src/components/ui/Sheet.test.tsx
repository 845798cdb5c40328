import { drag } from '@/testing/gestures';
import { renderPart } from '@/testing/render';

import { Sheet } from './Sheet';

it.each([
  ['closes after a long drag', { translationY: 120 }, {}, 1],
  ['closes after a short flick', { translationY: 30, velocityY: 900 }, {}, 1],
  ['stays after a short drag', { translationY: 40 }, {}, 0],
  ['stays when it is thrown back up', { translationY: 120, velocityY: -900 }, {}, 0],
  ['stays when the system takes the touch', { translationY: 120 }, { interrupted: true }, 0],
])('%s', async (_, movement, ending, closings) => {
  const onClose = jest.fn();
  renderPart(<Sheet title="Sample" visible onClose={onClose} />);
  await drag('sheet-drag', movement, ending);
  expect(onClose).toHaveBeenCalledTimes(closings);
});
