import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { NO_FILTER, type AgendaTask } from '@tracker/core/rules/homework-agenda';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, RefreshControl, useWindowDimensions, View } from 'react-native';

import type { LinkedChild } from '@/hooks/children';
import type { Agenda } from '@/hooks/homework';
import { openLive, openReport } from '@/hooks/navigation';
import { usePalette } from '@/hooks/palette';
import type { PullToRefresh } from '@/hooks/refresh';

import { ChildHead, DayHead, PastHead } from './DayHead';
import { arrangeFor, isHead, listEntries, taskKey, type Entry } from './entries';
import { HomeworkFilters } from './HomeworkFilters';
import { EarlierButton, FoldButton, NothingDue } from './ListNotes';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';
import { TrialGroup } from './TrialGroup';
import { WeekStrip } from './WeekStrip';

/** On a shorter screen, or with large text, the strip scrolls away to leave room for the work. */
const HEIGHT_TO_PIN_STRIP = 660;
const DRAW_DISTANCE = 600;
/** Work that turns overdue is added at the top, where holding the old position would hide it. */
const HOLD_POSITION = { disabled: true };

interface HomeworkListProps {
  agenda: Agenda;
  /** Whose work it holds. */
  owners: LinkedChild[];
  refresh: PullToRefresh;
}

export function HomeworkList({ agenda, owners, refresh }: HomeworkListProps): ReactNode {
  const { sydney, earlier } = agenda;
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Entry>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [unfolded, setUnfolded] = useState(false);
  // An object, so that tapping the same day again jumps again.
  const [jump, setJump] = useState<{ date: string } | null>(null);
  const [detailedId, setDetailedId] = useState<string | null>(null);

  const choices = { filter, unfolded, picked: jump?.date ?? null };
  const entries = listEntries(agenda, owners, choices);
  const detailed = agenda.days.flatMap(({ tasks }) => tasks).find((task) => taskKey(task) === detailedId);

  const scrollToDay = useEffectEvent((date: string, animated: boolean) => {
    const index = entries.findIndex((entry) => entry.kind === 'day' && entry.day.date === date);
    void list.current?.scrollToIndex({ index, animated });
  });
  useEffect(() => {
    if (jump) void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => scrollToDay(jump.date, !reduced));
  }, [jump]);

  const pick = (date: string): void => {
    const { overdue, missed } = arrangeFor(agenda, choices);
    if (date < sydney.today && [...overdue, ...missed].every((day) => day.date !== date)) setUnfolded(true);
    setJump({ date });
  };

  const open = (task: AgendaTask): void => {
    const { attemptId, status } = task;
    setDetailedId(attemptId === null ? taskKey(task) : null);
    if (attemptId !== null) (status === 'done' ? openReport : openLive)(attemptId);
  };

  const loadEarlier = (): void => {
    setUnfolded(true);
    earlier?.load();
  };

  const renderEntry = ({ item, target }: ListRenderItemInfo<Entry>): ReactNode => {
    const stuck = target === 'StickyHeader';
    switch (item.kind) {
      case 'day': {
        const picked = item.day.date === choices.picked;
        return <DayHead day={item.day} place={item.place} today={sydney.today} picked={picked} stuck={stuck} />;
      }
      case 'child':
        return <ChildHead firstName={item.firstName} />;
      case 'task':
        return <TaskRow task={item.task} startsGroup={item.startsGroup} sydney={sydney} onPress={open} />;
      case 'trial':
        return <TrialGroup trial={item.trial} tasks={item.tasks} sydney={sydney} onPress={open} />;
      case 'nothing':
        return <NothingDue onClearFilters={item.filtered ? () => setFilter(NO_FILTER) : undefined} />;
      case 'past':
        return <PastHead tasks={item.tasks} stuck={stuck} />;
      case 'fold':
        return <FoldButton dayCount={item.dayCount} unfolded={unfolded} onPress={() => setUnfolded(!unfolded)} />;
      case 'earlier':
        return earlier && <EarlierButton earlier={earlier} onPress={loadEarlier} />;
    }
  };

  const strip = <WeekStrip agenda={agenda} picked={choices.picked} onPick={pick} />;
  const pinned = height / fontScale >= HEIGHT_TO_PIN_STRIP;
  return (
    <>
      {pinned && strip}
      <FlashList
        ref={list}
        testID="homework-list"
        data={entries}
        renderItem={(info) => <>{renderEntry(info)}</>}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        stickyHeaderIndices={entries.flatMap((entry, index) => (isHead(entry) ? [index] : []))}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={HOLD_POSITION}
        ListHeaderComponent={
          <>
            {!pinned && strip}
            <HomeworkFilters filter={filter} onChange={setFilter} />
          </>
        }
        ListFooterComponent={<View className="h-4" />}
        refreshControl={<RefreshControl {...refresh} tintColor={palette.accent} colors={[palette.primary]} />}
      />
      {detailed && (
        <TaskSheet
          task={detailed}
          childName={owners.length > 1 ? owners.find(({ id }) => id === detailed.childId)?.firstName : undefined}
          sydney={sydney}
          onOpen={open}
          onClose={() => setDetailedId(null)}
        />
      )}
    </>
  );
}
