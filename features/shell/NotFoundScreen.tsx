import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import Compass3Line from 'react-native-remix-icon/src/icons/Compass3Line';
import { useSession } from '@/features/session/useSession';
import { DeadEnd } from './DeadEnd';

export function NotFoundScreen(): ReactElement {
  const { status } = useSession();
  if (status === 'kiosk') return <Redirect href="/kiosk" />;
  return <DeadEnd reason="notFound" icon={Compass3Line} />;
}
