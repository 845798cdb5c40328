import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import Tour from '@/app/(parent)/tour';
import { useSession } from '@/hooks/session';
import { drag } from '@/testing/gestures';
import { answerCalls, renderPart } from '@/testing/render';

function showTour(returnTo) {
  useSession.setState({ parentId: 'parent-1', returnTo });
  renderPart(<Tour />);
  fireEvent(screen.getByTestId('tour-pager'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
}

it('swipes through four cards, and Done records the tour and leads to Home', async () => {
  const calls = answerCalls({ 'PUT /me/tour-seen': {} });
  showTour(null);
  for (const [index, title] of ['Live', 'Reports', 'Homework', 'Progress'].entries()) {
    if (index > 0) await drag('tour-swipe', { translationX: -380 });
    expect(screen.getByRole('heading')).toHaveTextContent(title);
    expect(screen.getByText(`${index + 1} of 4`)).toBeVisible();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(router.dismissTo).toHaveBeenCalledWith('/');
  await waitFor(() => expect(calls).toMatchObject([{ route: 'PUT /me/tour-seen' }]));
});

it.each([
  ['a short drag', { translationX: -100 }, 1],
  ['a short flick', { translationX: -100, velocityX: -900 }, 2],
  ['a hard throw', { translationX: -300, velocityX: -9000 }, 2],
  ['a drag back from the first card', { translationX: 300 }, 1],
])('after %s, %j, shows card %i, and Next the one after', async (_, movement, card) => {
  showTour(null);
  await drag('tour-swipe', movement);
  expect(screen.getByText(`${card} of 4`)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(await screen.findByText(`${card + 1} of 4`)).toBeVisible();
});

it('skips to the remembered place with no network, and remembers on the phone', async () => {
  answerCalls({});
  showTour('/live/sitting');
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  expect(router.dismissTo).toHaveBeenCalledWith('/live/sitting');
  expect(await AsyncStorage.getItem('tracker.tourSeen')).toBe('parent-1');
});
