import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { CheckInLink } from './CheckInLink';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function CheckInSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation('checkin');
  return (
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      <CheckInLink codeSize={216} />
    </Sheet>
  );
}
