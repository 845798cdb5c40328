/* eslint-disable @typescript-eslint/no-require-imports -- the preset has loaded Appearance with no native side */
jest.resetModules();
jest.doMock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: { getColorScheme: () => 'light', addListener() {}, removeListeners() {} },
}));
const { act, renderHook } = require('@testing-library/react-native');
const { palettes } = require('@tracker/core/design/tokens');
const { colorScheme } = require('nativewind');
const { AppState, DeviceEventEmitter } = require('react-native');

const { usePalette } = require('./palette');

it('keeps to the scheme of NativeWind’s classes, whatever the phone reports', () => {
  AppState.currentState = 'active';
  const { result } = renderHook(usePalette);
  for (const [reported, shown] of [
    ['dark', 'dark'],
    ['unspecified', 'dark'],
    [null, 'dark'],
    ['light', 'light'],
    ['unspecified', 'light'],
  ]) {
    act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme: reported }));
    expect(colorScheme.get()).toBe(shown);
    expect(result.current).toBe(palettes[shown]);
  }
});
