import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells react-query when the app is in view and when there is a network. */
export async function watchDevice(): Promise<void> {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });
  // Not `isInternetReachable`: a college's server may be on a network with no way out.
  const note = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(note);
  note(await getNetworkStateAsync());
}
