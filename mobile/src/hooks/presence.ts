import { focusManager, onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const isOnline = (): boolean => onlineManager.isOnline();
const isAppInView = (): boolean => focusManager.isFocused();

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline, isOnline);
}

export function useAppInView(): boolean {
  return useSyncExternalStore(focusManager.subscribe, isAppInView, isAppInView);
}

/** True while this screen is on top and the app is in the foreground. */
export function useScreenInView(): boolean {
  const focused = useIsFocused();
  return useAppInView() && focused;
}
