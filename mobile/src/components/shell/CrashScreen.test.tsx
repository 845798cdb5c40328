import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient, queryKeys } from '@/services/queryClient';
import { renderPart, sampleChild } from '@/testing/render';

import { CrashScreen } from './CrashScreen';

it('tries again when asked, and leaves the cache alone', () => {
  queryClient.setQueryData(queryKeys.children, [sampleChild]);
  const retry = jest.fn();
  renderPart(<CrashScreen error={new Error('Sample fault')} retry={retry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryData(queryKeys.children)).toEqual([sampleChild]);
});
