import { ImageZoom, type ImageZoomRef } from '@likashefqet/react-native-image-zoom';
import type { ShownImage } from '@tracker/core/design/question-html';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RoundButton } from '@/components/ui/RoundButton';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const STEP_SCALE = 2.5;

interface ImageViewerProps {
  images: ShownImage[];
  position: number;
  /** Null closes the viewer. */
  onMove: (position: number | null) => void;
}

export function ImageViewer({ images, position, onMove }: ImageViewerProps): ReactNode {
  const zoom = useRef<ImageZoomRef>(null);
  const [{ width, height }, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({ width: 0, height: 0 });
  const image = images[position];
  if (!image) return null;
  const title = image.description || 'Image';
  const close = (): void => onMove(null);
  const zoomIn = (): void => zoom.current?.zoom({ x: width / 2, y: height / 2, scale: STEP_SCALE });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      {/* On Android a modal is outside the app's own root, where gestures would go unheard. */}
      <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={close}>
        <Screen white>
          <View className="flex-row items-center gap-3 px-4 py-3">
            <RoundButton icon="close" label="Close" onPress={close} />
            <View className="flex-1">
              <Text role="heading" variant="label" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color="secondary">
                Pinch or double-tap to zoom
              </Text>
            </View>
          </View>
          <View className="flex-1 overflow-hidden bg-paper" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
            <ImageZoom
              key={position}
              ref={zoom}
              uri={image.uri}
              aria-label={title}
              isDoubleTapEnabled
              doubleTapScale={STEP_SCALE}
              maxScale={8}
            />
          </View>
          <ScreenFooter className="flex-row justify-center">
            {images.length > 1 && (
              <RoundButton
                icon="back"
                label="Previous image"
                disabled={position === 0}
                onPress={() => onMove(position - 1)}
              />
            )}
            <RoundButton icon="minus" label="Zoom out" onPress={() => zoom.current?.reset()} />
            <RoundButton icon="add" label="Zoom in" onPress={zoomIn} />
            {images.length > 1 && (
              <RoundButton
                icon="chevronRight"
                label="Next image"
                disabled={position === images.length - 1}
                onPress={() => onMove(position + 1)}
              />
            )}
          </ScreenFooter>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
