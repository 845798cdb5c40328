import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'tracker.clockOffset';
/** A reading this far behind is taken for a changed phone clock; anything less, for a slow reply. */
const SLOW_REPLY_MS = 2000;

let offset = 0;
let measured = false;

export const toServerTime = (phoneTime: number): number => phoneTime + offset;

/** The server's time in milliseconds, however the phone's clock is set. */
export const serverNow = (): number => toServerTime(Date.now());

/** Replies are always late, never early, so the furthest-ahead reading is the best, and clocks never jitter back. */
export function noteServerTime(instant: number): void {
  const reading = instant - Date.now();
  if (measured && reading <= offset && reading > offset - SLOW_REPLY_MS) return;
  measured = true;
  offset = reading;
  AsyncStorage.setItem(KEY, String(offset)).catch(() => undefined);
}

export async function restoreServerClock(): Promise<void> {
  const stored = Number(await AsyncStorage.getItem(KEY)) || 0;
  if (!measured) offset = stored;
}
