import { skipToken, useQuery } from '@tanstack/react-query';
import { noticePath } from '@tracker/core/rules/notice-words';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { api } from '@/services/http';
import { enableBackgroundTask } from '@/services/notices/backgroundTask';
import { askForNotices, followSittings, onFamilyNews } from '@/services/notices/familyPoll';
import { toMessage, type NoticeMessage } from '@/services/notices/message';
import { planReminders } from '@/services/notices/plannedReminders';
import { pushGateway } from '@/services/notices/pushGateway';
import { systemNotices, type NoticePermission } from '@/services/notices/systemNotices';
import { queryClient, queryKeys } from '@/services/queryClient';

import { selectChild } from './activeChild';
import { useChildren } from './children';
import { meQuery } from './me';
import { showToast } from './toast';

const permissionKey = ['notice-permission'];

/** The in-app banners that are waiting, oldest first. */
export const useNoticeBanners = create<{ messages: NoticeMessage[] }>(() => ({ messages: [] }));

export function dismissNotice(id: string): void {
  useNoticeBanners.setState(({ messages }) => ({ messages: messages.filter((message) => message.id !== id) }));
}

export function openNotice(message: NoticeMessage): void {
  dismissNotice(message.id);
  if (message.type === 'trial_reminder') selectChild(message.childId);
  router.navigate(noticePath(message) as Href);
}

function receive(message: NoticeMessage): void {
  useNoticeBanners.setState(({ messages }) => ({ messages: [...messages, message] }));
  AccessibilityInfo.announceForAccessibility(message.title);
}

/** Asks after the banners that are still up: each takes its present words, or goes if it is no longer true. */
async function reviewBanners(): Promise<void> {
  const ids = useNoticeBanners.getState().messages.map(({ id }) => id);
  if (ids.length === 0) return;
  const { notifications } = await askForNotices({ after: Math.min(...ids.map(Number)) - 1, visible: false });
  const current = new Map(
    notifications.filter(({ isCurrent }) => isCurrent).map((notice) => [notice.id, toMessage(notice)]),
  );
  useNoticeBanners.setState(({ messages }) => ({
    messages: messages.flatMap((message) => (ids.includes(message.id) ? (current.get(message.id) ?? []) : message)),
  }));
  await Promise.all(ids.filter((id) => !current.has(id)).map(systemNotices.dismiss));
}

/** A start's banner stays true until a child's records change, and a whole room's are up together. */
function reviewBannersOnNews(): () => void {
  let known: string | undefined;
  return onFamilyNews(async ({ children }) => {
    const records = children.map((child) => child.records).join();
    const areAllStarts = useNoticeBanners.getState().messages.every(({ type }) => type === 'paper_started');
    if (!areAllStarts || records !== known) await reviewBanners();
    known = records;
  });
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
  const children = useChildren().data;
  const hasChild = Boolean(children?.length);
  const { permission } = useNoticePermission();
  const denied = permission === 'denied';
  const prefs = useQuery(meQuery).data?.prefs;

  // Under the children's key, it runs again when one is set work or ends a paper, and when the app returns.
  useQuery({
    queryKey: [...queryKeys.children, 'planned-reminders', permission, prefs, children],
    queryFn:
      permission && prefs && children
        ? ({ signal }) => planReminders({ prefs, children }, signal).then(() => null)
        : skipToken,
  });

  useEffect(() => {
    const stops = [reviewBannersOnNews(), pushGateway.onReceive(receive), systemNotices.onOpen(openNotice)];
    return () => {
      stops.forEach((stop) => stop());
      useNoticeBanners.setState({ messages: [] });
    };
  }, []);

  // A stall's banner goes as soon as the child works again.
  const hasStall = useNoticeBanners(({ messages }) => messages.some(({ type }) => type === 'stalled'));
  useEffect(() => (hasStall ? followSittings() : undefined), [hasStall]);

  // The system's question waits until there is a child to hear about.
  useEffect(() => {
    if (hasChild) registerQuietly();
  }, [hasChild, denied]);
}
