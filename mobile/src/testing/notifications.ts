// A stand-in for expo-notifications, written from its types.

export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** Tests set `status`, and read what the system was given. */
export const system = { status: 'granted', shown: [], scheduled: new Map(), launchResponse: null };

export const getPermissionsAsync = async () => ({ status: system.status, granted: system.status === 'granted' });
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const scheduleNotificationAsync = async (request) =>
  request.trigger?.date ? system.scheduled.set(request.identifier, request) : system.shown.push(request);
export const cancelScheduledNotificationAsync = async (id) => void system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissNotificationAsync = async (id) =>
  void (system.shown = system.shown.filter(({ identifier }) => identifier !== id));
export const dismissAllNotificationsAsync = async () => void (system.shown = []);
export const getLastNotificationResponse = () => system.launchResponse;
export const clearLastNotificationResponse = () => void (system.launchResponse = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
