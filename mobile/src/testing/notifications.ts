// A stand-in for expo-notifications that follows its Kotlin and Swift, for an iPhone and for Android 13 and later.
import { Platform } from 'react-native';

export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const isAndroid = Platform.OS === 'android';
const FALLBACK_CHANNEL = 'expo_notifications_fallback_notification_channel';
/** Android stops asking after the second refusal, and iOS after the first. */
const REFUSALS_ALLOWED = isAndroid ? 2 : 1;

const freshPhone = () => ({
  /** `undetermined` is a fresh install, and `denied` a refusal for good. */
  status: 'granted',
  /** What the parent says to the system's question, and how often it has been put. */
  answer: 'granted',
  timesAsked: 0,
  appInFront: true,
  /** The tray. Each request has `alerted`, `sounded` and, on Android, `channel` added. */
  shown: [],
  scheduled: new Map(),
  channels: new Map(),
  lastResponse: null,
});

/** The phone. Tests set it up, and read what it was given. It is reset after each test. */
export const system = freshPhone();
export const resetSystem = () => void Object.assign(system, freshPhone());

let handler = null;
const responseListeners = new Set();

/** Android calls anything but a grant `denied`, even before it has asked: NotificationPermissionsModule.kt. */
export const getPermissionsAsync = async () => ({
  status: isAndroid && system.status === 'undetermined' ? 'denied' : system.status,
  granted: system.status === 'granted',
  canAskAgain: system.status !== 'denied',
  expires: 'never',
});

export async function requestPermissionsAsync() {
  if (system.status === 'undetermined') {
    system.timesAsked += 1;
    if (system.answer === 'granted' || system.timesAsked >= REFUSALS_ALLOWED) system.status = system.answer;
  }
  return getPermissionsAsync();
}

export const setNotificationHandler = (next) => void (handler = next);

export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid) system.channels.set(id, channel);
  return system.channels.get(id) ?? null;
}

const removeFromTray = (id) => void (system.shown = system.shown.filter(({ identifier }) => identifier !== id));

/** An app in front shows only what its handler allows. */
async function present(request) {
  const { shouldShowBanner, shouldShowList, shouldPlaySound } = system.appInFront
    ? ((await handler?.handleNotification({ date: Date.now(), request })) ?? {})
    : { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
  if (system.status !== 'granted' || !(shouldShowBanner || shouldShowList)) return;
  const channelId = request.trigger?.channelId;
  removeFromTray(request.identifier);
  system.shown.push({
    ...request,
    alerted: shouldShowBanner,
    sounded: shouldPlaySound && request.content.sound !== false,
    ...(isAndroid && { channel: system.channels.has(channelId) ? channelId : FALLBACK_CHANNEL }),
  });
}

/** A request replaces one with its identifier. iOS refuses a time that has passed, and Android drops it. */
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger !== null && !trigger?.type && !trigger?.channelId) throw new TypeError('The trigger is invalid.');
  // The content crosses to native code and comes back as JSON.
  const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger };
  if (trigger?.type !== SchedulableTriggerInputTypes.DATE) await present(request);
  else if (isAndroid && trigger.date < Date.now()) system.scheduled.delete(identifier);
  // iOS keeps whole seconds: DateTriggerRecord, in TriggerRecords.swift.
  else if (!isAndroid && trigger.date - (trigger.date % 1000) <= Date.now()) throw new Error('Failed to schedule.');
  else system.scheduled.set(identifier, request);
  return identifier;
}

export const cancelScheduledNotificationAsync = async (id) => void system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissNotificationAsync = async (id) => removeFromTray(id);
export const dismissAllNotificationsAsync = async () => void (system.shown = []);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

/** Shows what has fallen due by the phone's clock, as the system does whether or not the app is running. */
export async function deliverDue() {
  for (const [id, request] of system.scheduled) {
    if (request.trigger.date > Date.now()) continue;
    system.scheduled.delete(id);
    await present(request);
  }
}

/** Taps a notice in the tray. The system keeps the tap until it is cleared, and never replays it to a later listener. */
export function tapNotice({ identifier, content, trigger }) {
  removeFromTray(identifier);
  system.appInFront = true;
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request: { identifier, content, trigger } },
  };
  system.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}
