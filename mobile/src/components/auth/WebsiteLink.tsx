import { clsx } from 'clsx';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/hooks/toast';
import { serverOrigin } from '@/services/origin';

interface WebsiteLinkProps {
  label: string;
  path: string;
  className?: string;
}

export function WebsiteLink({ label, path, className }: WebsiteLinkProps): ReactNode {
  const url = serverOrigin + path;
  return (
    <Tappable
      role="link"
      onPress={() => openURL(url).catch(() => showToast(`Couldn’t open ${url}`, 'danger'))}
      className={clsx('justify-center', className)}
    >
      <Text weight="semibold" color="accent">
        {label}
      </Text>
    </Tappable>
  );
}
