import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened from a link or a notice has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openReport(attemptId: string): void {
  router.navigate({ pathname: '/report/[attemptId]', params: { attemptId } });
}

export function openLive(attemptId: string): void {
  router.navigate({ pathname: '/live/[attemptId]', params: { attemptId } });
}

export function openTrialResults(trialId: string, childId: string): void {
  router.navigate({ pathname: '/trial/[trialId]', params: { trialId, child: childId } });
}
