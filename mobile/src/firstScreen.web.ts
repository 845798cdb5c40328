import 'expo';

import { SHARED_SCRIPT_TAG } from '@tracker/core/contract/build';

declare global {
  /** Metro's hook for fetching the script behind an `import()`. Expo's fetches each address once. */
  var __loadBundleAsync: (address: string) => Promise<void>;
}

// This runs none of them. It puts all that Today and the layouts (which the router loads at once) need in the entry
// script, so the script for what several routes share is left with only what Today can do without.
require.context('./app', true, /(_layout|\(tabs\)\/index)\.tsx$/);

const sharedScript = document.querySelector<HTMLMetaElement>(`meta[name=${SHARED_SCRIPT_TAG}]`)?.content;
if (sharedScript) {
  const load = globalThis.__loadBundleAsync;
  // In turn, since a screen that is run before the shared script has arrived would fail for good.
  globalThis.__loadBundleAsync = (address) => load(sharedScript).then(() => load(address));
}
