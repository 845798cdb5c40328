import { mathsFontFace } from '@tracker/core/design/question-css';
import type { ReactNode, SyntheticEvent } from 'react';

import { mathsFontAsset } from './mathsFont';
import { withHead, zoomPositionOf, type FrameProps } from './questionPage';

const appFonts = (): string => document.getElementById('expo-generated-fonts')?.outerHTML ?? '';

export function QuestionFrame({ html, title, onZoom }: FrameProps): ReactNode {
  const listen = ({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void =>
    currentTarget.contentDocument?.addEventListener('click', (event) => {
      const link = (event.target as Element).closest('a');
      if (!link) return;
      event.preventDefault();
      const position = zoomPositionOf(link.href);
      if (position !== null) onZoom(position);
    });
  return (
    <iframe
      // Changing a frame's page would add a step to the browser's history.
      key={html}
      title={title}
      // No script runs inside. Sharing the origin only lets the app hear a tap, and lend its fonts.
      sandbox="allow-same-origin"
      srcDoc={withHead(html, `${appFonts()}<style>${mathsFontFace(mathsFontAsset().uri)}</style>`)}
      onLoad={listen}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
