import { MINUTE, SECOND } from '@tracker/core/rules/time';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { serverNow } from '@/services/serverClock';

/** The server's time in milliseconds, read again every `everyMs`. Pass null to hold it still. */
export function useServerNow(everyMs: number | null): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    if (everyMs === null) return;
    const read = (): void => setNow(serverNow());
    read();
    const timer = setInterval(read, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

const thisMinute = (): number => Math.floor(serverNow() / MINUTE) * MINUTE;

function everySecond(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND);
  return () => clearInterval(timer);
}

/** The start of the server's present minute. It redraws once a minute, yet turns within a second of midnight. */
export const useServerMinute = (): number => useSyncExternalStore(everySecond, thisMinute, thisMinute);
