import type { Live } from '@tracker/core/contract/live';
import { isFinished } from '@tracker/core/rules/activity';
import { latestAttemptId } from '@tracker/core/rules/trial-stage';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenScroll } from '@/components/ui/Screen';
import { useChild } from '@/hooks/children';
import { useMoveOn, useTickingLive } from '@/hooks/live';
import { openTrialResults } from '@/hooks/navigation';

import { ActivityBar } from './ActivityBar';
import { LiveHeader } from './LiveHeader';
import { LiveStatus } from './LiveStatus';
import { OutlookHero } from './OutlookHero';
import { QuestionStrip } from './QuestionStrip';
import { ReminderAction } from './ReminderAction';
import { ReminderLog } from './ReminderLog';
import { RemindersOff } from './RemindersOff';
import { ReportAction } from './ReportAction';
import { withoutUnheardTime } from './silence';
import { WhatComesNext } from './WhatComesNext';
import { isSingleWritingTask } from './wording';
import { WritingProgress } from './WritingProgress';

interface LiveSittingProps {
  attemptId: string;
  reply: Live;
  failing: boolean;
}

export function LiveSitting({ attemptId, reply, failing }: LiveSittingProps): ReactNode {
  const { live: ticked, connection } = useTickingLive(reply, failing);
  const live = withoutUnheardTime(ticked);
  const name = useChild(live.childId)?.firstName ?? 'Your child';
  const [openedBeforeEnd] = useState(!isFinished(reply.state));
  const frozen = connection !== 'live';
  // The screen stays, rather than moving on by itself, when it has to say that a reminder never appeared.
  const missedReminder = live.reminders.at(-1)?.status === 'not_shown';
  const { trialProgress } = live;
  const latestId = trialProgress && latestAttemptId(trialProgress);
  useMoveOn(latestId === attemptId ? null : latestId);

  return (
    <>
      <LiveHeader live={live} name={name} frozen={frozen} />
      <LiveStatus live={live} name={name} connection={connection} />
      {/* A new key returns to the top, where what comes next has just appeared. */}
      <ScreenScroll key={String(trialProgress !== null)}>
        {trialProgress && (
          <WhatComesNext trial={trialProgress} name={name} heardAt={Date.parse(reply.serverNow)} frozen={frozen} />
        )}
        <OutlookHero live={live} name={name} frozen={frozen} />
        {missedReminder && <ReminderLog reminders={live.reminders} />}
        {live.paper.writingIndexes.length > 0 && <WritingProgress live={live} frozen={frozen} />}
        {!isSingleWritingTask(live.paper) && <QuestionStrip live={live} />}
        <ActivityBar live={live} />
        {!missedReminder && <ReminderLog reminders={live.reminders} />}
      </ScreenScroll>
      {live.state !== 'in_progress' ? (
        <ReportAction
          attemptId={attemptId}
          automatic={openedBeforeEnd && isFinished(live.state) && !missedReminder && !trialProgress}
        >
          {trialProgress?.releasedAt && (
            <Button
              label="See trial results"
              icon="star"
              onPress={() => openTrialResults(trialProgress.id, live.childId)}
            />
          )}
        </ReportAction>
      ) : live.trial?.reminders === false ? (
        <RemindersOff />
      ) : (
        <ReminderAction attemptId={attemptId} live={live} name={name} frozen={frozen} />
      )}
    </>
  );
}
