import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { SendToSignIn } from '@/components/auth/SendToSignIn';
import { NoticeBanners } from '@/components/notices/NoticeBanners';
import { PlainStack } from '@/components/shell/PlainStack';
import { useUnfinishedTour } from '@/hooks/arrival';
import { useSession } from '@/hooks/session';
import { useFreshRecords } from '@/hooks/stamps';
import { preloadScreens } from '@/services/screenScripts';

/** Lets the first screen have the network to itself. */
const PRELOAD_AFTER_MS = 500;

export default function SignedInLayout(): ReactNode {
  const parentId = useSession((state) => state.parentId);
  useEffect(() => {
    if (parentId === null) return;
    const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [parentId]);

  if (parentId === null) return <SendToSignIn />;
  return <SignedIn key={parentId} />;
}

function SignedIn(): ReactNode {
  useFreshRecords();
  useUnfinishedTour();
  return (
    <View className="flex-1">
      <NoticeBanners />
      <PlainStack />
    </View>
  );
}
