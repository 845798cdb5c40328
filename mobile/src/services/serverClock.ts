import AsyncStorage from '@react-native-async-storage/async-storage';
import { ServerClock } from '@tracker/core/rules/server-clock';

const KEY = 'tracker.clockOffset';

const clock = new ServerClock();

export const toServerTime = (phoneTime: number): number => phoneTime + clock.offset;

/** The server's time in milliseconds, however the phone's clock is set. */
export const serverNow = (): number => clock.now();

export function noteServerTime(instant: number): void {
  if (clock.note(instant)) AsyncStorage.setItem(KEY, String(clock.offset)).catch(() => undefined);
}

export async function restoreServerClock(): Promise<void> {
  const stored = Number(await AsyncStorage.getItem(KEY)) || 0;
  if (!clock.isMeasured) clock.offset = stored;
}
