import { Asset } from 'expo-asset';

export const mathsFontAsset = (): Asset =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an asset has no types to import
  Asset.fromModule(require('@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff2'));
