import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { openLink } from '@/features/checkin/handOff';
import type { PageFrameProps } from './types';

export function PageFrame({ url, title }: PageFrameProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      nestedScrollEnabled
      onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
    />
  );
}
