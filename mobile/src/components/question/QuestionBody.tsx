import type { Question } from '@tracker/core/contract/question';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { verdictOf } from '@/components/report/verdict';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { useChild } from '@/hooks/children';
import { usePalette } from '@/hooks/palette';

import { ImageViewer } from './ImageViewer';
import { questionPage } from './questionPage';
import { QuestionFrame } from './QuestionFrame';

/** With scripts off a frame cannot measure itself, so it holds the whole question, fills the screen and scrolls. */
export function QuestionBody({ question }: { question: Question }): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const childName = useChild(question.childId)?.firstName ?? 'Your child';
  const [zoomed, setZoomed] = useState<number | null>(null);
  const { html, images } = questionPage(question, { childName, palette, fontScale });

  return (
    <>
      <View className="-mt-1 min-h-[52px] flex-row flex-wrap items-center gap-x-2 border-b border-outline px-5 pb-1">
        <Badge large {...verdictOf(question)} />
        {question.flagged && <Badge large tone="neutral" icon="flag" label="Flagged" />}
        {images.length > 0 && (
          <Button
            variant="link"
            compact
            icon="zoom"
            label="Zoom"
            className="-mr-4 ml-auto"
            onPress={() => setZoomed(0)}
          />
        )}
      </View>
      <QuestionFrame html={html} title={`Question ${question.index}`} onZoom={setZoomed} />
      {zoomed !== null && <ImageViewer images={images} position={zoomed} onMove={setZoomed} />}
    </>
  );
}
