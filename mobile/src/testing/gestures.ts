import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags by `movement`, such as `{ translationY: 90 }`, and lets go, unless the system takes the touch first. */
export const drag = (testId, movement, { interrupted = false } = {}) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...movement },
      { state: interrupted ? State.CANCELLED : State.END, velocityX: 0, velocityY: 0, ...movement },
    ]),
  );
