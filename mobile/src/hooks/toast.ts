import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger' | 'info';
}

interface ToastState {
  toast: ToastMessage | null;
  /** A sheet covers the app, so it has a host of its own; the last one mounted shows the toast. */
  hosts: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hosts: [] }));

export function showToast(text: string, tone: ToastMessage['tone'] = 'success'): void {
  useToastStore.setState({ toast: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
}
