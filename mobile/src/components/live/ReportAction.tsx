import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useScreenInView } from '@/hooks/presence';

/** Long enough to read that the paper has ended. */
const LINGER_MS = 3000;

const openReport = (attemptId: string): void =>
  router.replace({ pathname: '/report/[attemptId]', params: { attemptId } });

export function ReportAction({ attemptId, automatic }: { attemptId: string; automatic: boolean }): ReactNode {
  const leaving = useScreenInView() && automatic;
  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => openReport(attemptId), LINGER_MS);
    return () => clearTimeout(timer);
  }, [leaving, attemptId]);

  return (
    <ScreenFooter className="bg-card">
      <Button label="View report" icon="report" onPress={() => openReport(attemptId)} />
    </ScreenFooter>
  );
}
