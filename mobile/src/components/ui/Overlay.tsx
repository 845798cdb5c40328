import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';

import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  visible: boolean;
  onClose: () => void;
  className: string;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. It keeps its content above the keyboard. */
export function Overlay({ label, visible, onClose, className, children }: OverlayProps): ReactNode {
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={clsx('flex-1 items-center', className)} onAccessibilityEscape={onClose}>
            <View
              aria-hidden
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost edge="top" />
      </View>
    </Modal>
  );
}
