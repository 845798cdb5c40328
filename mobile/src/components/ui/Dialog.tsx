import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

export function Dialog({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  destructive,
  busy,
  children,
}: DialogProps): ReactNode {
  return (
    <Overlay label={title} visible={visible} onClose={onClose} className="justify-center px-5 py-14">
      <View className="w-full max-w-sm shrink rounded-hero bg-card">
        <ScrollView contentContainerClassName="gap-3 p-6">
          <View className="items-center gap-3 pb-2">
            <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} size={64} />
            <Text role="heading" variant="lead" className="text-center">
              {title}
            </Text>
            <Text color="secondary" className="text-center">
              {message}
            </Text>
          </View>
          {children}
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
          <Button label="Cancel" variant="neutral" onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
