import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TourCard, tourStops } from '@/components/tour/TourCard';
import { TourPager, type TourPagerHandle } from '@/components/tour/TourPager';
import { Button } from '@/components/ui/Button';
import { EasedView } from '@/components/ui/EasedView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { finishTour } from '@/hooks/arrival';
import { usePalette } from '@/hooks/palette';

const LAST = tourStops.length - 1;

export default function Tour(): ReactNode {
  const pager = useRef<TourPagerHandle>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);
  const cards = tourStops.map((stop, index) => <TourCard key={stop.title} {...stop} shown={index === shown} />);
  const next = (): void => pager.current?.turnTo(shown + 1);

  return (
    <Screen white>
      <View className="min-h-14 flex-row items-center justify-between pl-6 pr-2 pt-2">
        <Text variant="label" color="muted" tabular aria-live="polite">
          {shown + 1} of {tourStops.length}
        </Text>
        {shown < LAST && <Button label="Skip" variant="link" compact onPress={finishTour} />}
      </View>
      <View
        testID="tour-pager"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        {size.width > 0 && <TourPager ref={pager} size={size} pages={cards} onShow={setShown} />}
      </View>
      <View className="gap-6 px-6 pb-6 pt-3">
        <View className="flex-row justify-center gap-2">
          {tourStops.map(({ title }, index) => (
            <Dot key={title} active={index === shown} />
          ))}
        </View>
        <Button label={shown < LAST ? 'Next' : 'Done'} onPress={shown < LAST ? next : finishTour} />
      </View>
    </Screen>
  );
}

function Dot({ active }: { active: boolean }): ReactNode {
  const backgroundColor = usePalette()[active ? 'accent-fill' : 'control'];
  const style = { width: active ? 24 : 8, height: 8, borderRadius: 4, backgroundColor };
  return <EasedView eased={['width', 'backgroundColor']} style={style} />;
}
