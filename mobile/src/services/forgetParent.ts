import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemNotices } from './notices/systemNotices';
import { UNSENT_SIGN_OUT } from './signOuts';
import { VAULT_KEY } from './vaultKey';

const OURS = 'tracker.';

/** Removes all that the app keeps between sign-ins. In a browser the vault and the student page share this storage. */
export async function forgetParent(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(OURS) && key !== VAULT_KEY && !key.startsWith(UNSENT_SIGN_OUT)),
  );
  await systemNotices.clear();
}
