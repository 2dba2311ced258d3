import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface Props {
  title: string;
  lead?: string;
  visits: number;
  /** How many of the visits have not ended. */
  live?: number;
  confirmLabel: string;
  onConfirm: () => void;
  /** After either answer. */
  onClose: () => void;
}

/** Asks before visits are anonymized, and says what goes. */
export function LossDialog({
  title,
  lead,
  visits,
  live = 0,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const cancels =
    visits === 1 ? t('anonymize.cancelsThem') : t('anonymize.cancels', { count: live });
  const paragraphs = [
    lead,
    live > 0 && cancels,
    t('anonymize.warning', { count: visits }),
    t('anonymize.final'),
  ];

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmDialog
      visible
      tone="danger"
      title={title}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={confirmLabel}
      cancelLabel={t('keep')}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
