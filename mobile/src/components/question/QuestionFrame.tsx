import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import { usePalette } from '@/hooks/palette';

import { zoomPositionOf, type FrameProps } from './questionPage';

export function QuestionFrame({ html, title, onZoom }: FrameProps): ReactNode {
  const palette = usePalette();
  const mayLoad = ({ url }: { url: string }): boolean => {
    const position = zoomPositionOf(url);
    if (position !== null) onZoom(position);
    return url === 'about:blank';
  };
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // An address outside this list would be handed to the phone's browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The page applies the system's text size itself, alike on both platforms.
      textZoom={100}
      style={{ backgroundColor: palette.card }}
    />
  );
}
