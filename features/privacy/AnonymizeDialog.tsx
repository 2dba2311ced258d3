import { isLive } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listGuests } from '@/features/sync/listGuests';
import { LossDialog } from './LossDialog';

interface Props {
  entries: Entry[];
  onConfirm: () => void;
  onClose: () => void;
}

export function AnonymizeDialog({ entries, ...answers }: Props): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'anonymize' });
  const count = entries.length;
  return (
    <LossDialog
      title={
        count === 1 ? t('questionOne', { name: listGuests(entries) }) : t('questionMany', { count })
      }
      visits={count}
      live={entries.filter(isLive).length}
      confirmLabel={t('label')}
      {...answers}
    />
  );
}
