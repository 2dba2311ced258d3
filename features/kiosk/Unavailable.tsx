import type { KioskView } from '@turnlark/rules/routes/kiosk';
import { formatInZone } from '@turnlark/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DoorClosedLine from 'react-native-remix-icon/src/icons/DoorClosedLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import PauseCircleLine from 'react-native-remix-icon/src/icons/PauseCircleLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { Announcement } from './Announcement';

const ICONS = {
  linePaused: PauseCircleLine,
  lineClosed: DoorClosedLine,
  outsideHours: TimeLine,
  lineFull: GroupLine,
  offline: WifiOffLine,
  refused: ErrorWarningLine,
};

export type Obstacle = keyof typeof ICONS;

export function Unavailable({
  reason,
  view,
}: {
  reason: Obstacle;
  view?: KioskView;
}): ReactElement {
  const { t, i18n } = useTranslation('kiosk', { keyPrefix: 'closed' });
  const message =
    reason === 'outsideHours' && view?.opensAt
      ? t('opens', {
          time: formatInZone(view.opensAt, view.location.tz, 'dayAndTime', i18n.language),
        })
      : t('ask');
  return <Announcement icon={ICONS[reason]} tone="warning" title={t(reason)} message={message} />;
}
