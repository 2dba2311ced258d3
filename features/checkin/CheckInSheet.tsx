import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PrinterLine from 'react-native-remix-icon/src/icons/PrinterLine';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { CheckInLink } from './CheckInLink';
import { openLink } from './handOff';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function CheckInSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation('checkin');
  const { joinUrl } = useCurrentLocation();
  return (
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      <CheckInLink codeSize={216} />
      <Button
        icon={PrinterLine}
        label={t('poster')}
        variant="outline"
        onPress={() => openLink(`${joinUrl}/poster`)}
      />
    </Sheet>
  );
}
