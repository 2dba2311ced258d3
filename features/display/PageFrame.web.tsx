import type { ReactElement } from 'react';
import type { PageFrameProps } from './types';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function PageFrame({ url, title }: PageFrameProps): ReactElement {
  return <iframe src={url} title={title} style={FILL} />;
}
