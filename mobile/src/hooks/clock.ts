import { useEffect, useState } from 'react';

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
