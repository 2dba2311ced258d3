import type { ReactElement } from 'react';
import Compass3Line from 'react-native-remix-icon/src/icons/Compass3Line';
import { DeadEnd } from './DeadEnd';

export function NotFoundScreen(): ReactElement {
  return <DeadEnd reason="notFound" icon={Compass3Line} />;
}
