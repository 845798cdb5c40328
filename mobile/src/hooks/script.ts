import { useEffect, useState } from 'react';

/** A part with a script of its own on the web: undefined until it arrives, and null if it fails. Each use asks again. */
export function useScript<Script extends object>(load: () => Promise<Script>): Script | null | undefined {
  const [script, setScript] = useState<Script | null>();
  useEffect(() => void load().then(setScript, () => setScript(null)), [load]);
  return script;
}
