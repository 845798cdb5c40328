import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useScreenInView } from '@/hooks/presence';

/** Long enough to read that the paper has ended. */
const LINGER_MS = 3000;

const openReport = (attemptId: string): void =>
  router.replace({ pathname: '/report/[attemptId]', params: { attemptId } });

interface ReportActionProps {
  attemptId: string;
  automatic: boolean;
  /** Takes the place of the button, where something better than the report is on offer. */
  children?: ReactNode;
}

export function ReportAction({ attemptId, automatic, children }: ReportActionProps): ReactNode {
  const leaving = useScreenInView() && automatic;
  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => openReport(attemptId), LINGER_MS);
    return () => clearTimeout(timer);
  }, [leaving, attemptId]);

  return (
    <ScreenFooter className="bg-card">
      {children ?? <Button label="View report" icon="report" onPress={() => openReport(attemptId)} />}
    </ScreenFooter>
  );
}
