import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { api } from '@/services/http';
import { enableBackgroundTask } from '@/services/notices/backgroundTask';
import { scheduleDeadlineReminders } from '@/services/notices/deadlineReminders';
import type { NoticeMessage } from '@/services/notices/message';
import { pushGateway } from '@/services/notices/pushGateway';
import { systemNotices, type NoticePermission } from '@/services/notices/systemNotices';
import { queryClient, queryKeys } from '@/services/queryClient';

import { selectChild } from './activeChild';
import { useChildren } from './children';
import { meQuery } from './me';
import { refreshSittings } from './sittings';
import { showToast } from './toast';

const permissionKey = ['notice-permission'];

/** The in-app banners that are waiting, oldest first. */
export const useNoticeBanners = create<{ messages: NoticeMessage[] }>(() => ({ messages: [] }));

export function dismissNotice(id: string): void {
  useNoticeBanners.setState(({ messages }) => ({ messages: messages.filter((message) => message.id !== id) }));
}

function destinationOf({ type, attemptId }: NoticeMessage): Href {
  if (type === 'challenge_deadline' || attemptId === null) return '/challenge';
  return { pathname: type === 'challenge_report' ? '/report/[attemptId]' : '/live/[attemptId]', params: { attemptId } };
}

export function openNotice(message: NoticeMessage): void {
  dismissNotice(message.id);
  selectChild(message.childId);
  router.navigate(destinationOf(message));
}

function receive(message: NoticeMessage): void {
  useNoticeBanners.setState(({ messages }) => ({ messages: [...messages, message] }));
  AccessibilityInfo.announceForAccessibility(message.title);
  if (message.type === 'paper_started') void refreshSittings();
  if (message.type === 'challenge_report' && message.attemptId) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.child(message.childId) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.attempt(message.attemptId) });
  }
}

async function register(): Promise<void> {
  const token = await pushGateway.register();
  await queryClient.invalidateQueries({ queryKey: permissionKey });
  await Promise.all([api.put('/me/push-token', { token }), token && enableBackgroundTask()]);
}

/** Registering is tried again at the next start, and polling does not wait for it. */
const registerQuietly = (): void => void register().catch(() => undefined);

async function openSettings(): Promise<void> {
  if (!(await pushGateway.openSettings()))
    showToast('Allow notifications in your browser’s settings for this site.', 'info');
}

interface NoticePermissionControls {
  /** Undefined until the system has answered. It is read again whenever the app comes back into view. */
  permission: NoticePermission | undefined;
  /** Shows the system's question, while the permission is `undetermined`. */
  request: () => void;
  openSettings: () => void;
}

export function useNoticePermission(): NoticePermissionControls {
  const { data } = useQuery({ queryKey: permissionKey, queryFn: systemNotices.permission, networkMode: 'always' });
  return { permission: data, request: registerQuietly, openSettings: () => void openSettings() };
}

/** Runs for as long as a parent is signed in. */
export function useNoticeDelivery(): void {
  const hasChild = Boolean(useChildren().data?.length);
  const { permission } = useNoticePermission();
  const denied = permission === 'denied';
  const wantsDeadline = useQuery({ ...meQuery, select: (me) => me.prefs.challengeDeadline }).data;

  // Under the children's key, it runs again when one is linked or ends a paper, and when the app returns.
  useQuery({
    queryKey: [...queryKeys.children, 'deadline-reminders', permission, wantsDeadline],
    queryFn: () => scheduleDeadlineReminders().then(() => null),
    enabled: permission !== undefined && wantsDeadline !== undefined,
  });

  useEffect(() => {
    const stops = [pushGateway.onReceive(receive), systemNotices.onOpen(openNotice)];
    return () => {
      stops.forEach((stop) => stop());
      useNoticeBanners.setState({ messages: [] });
    };
  }, []);

  // The system's question waits until there is a child to hear about.
  useEffect(() => {
    if (hasChild) registerQuietly();
  }, [hasChild, denied]);
}
