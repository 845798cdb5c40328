import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { useScript } from '@/hooks/script';

const loadForm = (): Promise<{ LinkCodeForm: () => ReactNode }> => import('./LinkCodeForm');

/** The form is fetched apart, so that Today does not wait for its library. */
export function LinkCodeSlot(): ReactNode {
  const script = useScript(loadForm);
  if (script === null)
    return <Callout icon="offline" title="Linking a child needs a connection" message="Close this and try again." />;
  return script && <script.LinkCodeForm />;
}
