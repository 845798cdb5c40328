import { useQuery } from '@tanstack/react-query';
import { mathsFontFace } from '@tracker/core/design/question-css';
import { hasMaths } from '@tracker/core/design/question-html';
import { File } from 'expo-file-system';
import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/hooks/palette';

import { mathsFontAsset } from './mathsFont';
import { withHead, zoomPositionOf, type FrameProps } from './questionPage';

/** A page that keeps failing is not mounted for ever. */
const FAILURES_ALLOWED = 3;

/** The page may read no file, so the font goes inside it. */
async function readMathsStyle(): Promise<string> {
  const { localUri, uri } = await mathsFontAsset().downloadAsync();
  return `<style>${mathsFontFace(`data:font/woff2;base64,${await new File(localUri ?? uri).base64()}`)}</style>`;
}

export function QuestionFrame({ html, title, onZoom }: FrameProps): ReactNode {
  const palette = usePalette();
  const needsFont = hasMaths(html);
  const font = useQuery({
    queryKey: ['maths-font'],
    // Without it a formula still shows, in the phone's own typeface.
    queryFn: () => readMathsStyle().catch(() => ''),
    enabled: needsFont,
    staleTime: 'static',
    networkMode: 'always',
  });
  const [{ mounts, failures }, setTries] = useState({ mounts: 0, failures: 0 });
  if (needsFont && font.isPending) return null;

  const mountAgain = (): void => setTries({ mounts: mounts + 1, failures: 0 });
  const fail = (): void => setTries({ mounts: mounts + 1, failures: failures + 1 });
  if (failures >= FAILURES_ALLOWED) {
    const action = { label: 'Try again', onPress: mountAgain };
    return <EmptyState icon="warning" tone="warning" title="This question couldn’t be shown" action={action} />;
  }

  const mayLoad = ({ url }: { url: string }): boolean => {
    const position = zoomPositionOf(url);
    if (position !== null) onZoom(position);
    return url === 'about:blank';
  };
  return (
    <WebView
      // One whose process has ended stays blank, and on Android cannot be used again.
      key={mounts}
      aria-label={title}
      source={{ html: needsFont ? withHead(html, font.data ?? '') : html }}
      javaScriptEnabled={false}
      // An address outside this list would be handed to the phone's browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      // Android waits 250 ms for `mayLoad`, and then follows the image's link to an error page.
      onError={({ nativeEvent }) => (zoomPositionOf(nativeEvent.url) === null ? fail() : mountAgain())}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The page applies the system's text size itself, alike on both platforms.
      textZoom={100}
      style={{ backgroundColor: palette.card }}
    />
  );
}
