import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useIsFocused, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { api } from '@/services/http';
import { queryClient } from '@/services/queryClient';

import { meQuery } from './me';
import { useSession } from './session';

/** Holds the id of the parent who last saw the tour here, for when the server could not be told. */
const TOUR_SEEN = 'tracker.tourSeen';

function recordTourSeen(): void {
  void Promise.allSettled([
    AsyncStorage.setItem(TOUR_SEEN, String(useSession.getState().parentId)),
    api.put('/me/tour-seen'),
  ]);
}

async function isTourDue(): Promise<boolean> {
  const me = await queryClient.fetchQuery({ ...meQuery, networkMode: 'always' });
  if (me.tourSeen) return false;
  if ((await AsyncStorage.getItem(TOUR_SEEN)) !== me.id) return true;
  recordTourSeen();
  return false;
}

function takePlace(): Href {
  const { returnTo } = useSession.getState();
  useSession.setState({ returnTo: null });
  return (returnTo ?? '/') as Href;
}

/** Once signed in, leaves this screen for the tour if it is due, or else for the parent's remembered place. */
export function useEnterApp(signedIn: boolean): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!signedIn || !focused) return;
    let wanted = true;
    void isTourDue()
      .catch(() => false)
      .then((due) => wanted && router.replace(due ? '/tour' : takePlace()));
    return () => {
      wanted = false;
    };
  }, [signedIn, focused]);
}

/** A phone starts afresh on Home, so a tour that was left unfinished is shown again. A link or a notice comes first. */
export function useUnfinishedTour(): void {
  const onHome = usePathname() === '/';
  const hasLeftHome = useRef(false);
  useEffect(() => {
    if (!onHome) hasLeftHome.current = true;
    if (hasLeftHome.current) return;
    let wanted = true;
    void isTourDue()
      .catch(() => false)
      .then((due) => wanted && due && router.push('/tour'));
    return () => {
      wanted = false;
    };
  }, [onHome]);
}

export function finishTour(): void {
  recordTourSeen();
  router.dismissTo(takePlace());
}
