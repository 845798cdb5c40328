const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's default of 14 would take phones off the 4-point grid that the web uses.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
