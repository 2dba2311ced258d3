import { isLive } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QuillPenLine from 'react-native-remix-icon/src/icons/QuillPenLine';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { askToSign } from './askToSign';
import { SignedCopy } from './SignedCopy';

interface Props {
  entry: Entry;
  /** The entry has an edit that the server has not answered. */
  isPending: boolean;
}

export function WaiverRecord({ entry, isPending }: Props): ReactElement {
  const { t } = useTranslation('fields', { keyPrefix: 'waiver' });
  if (entry.waiverSignedAt) return <SignedCopy entryId={entry.id} isSynced={!isPending} />;
  if (!isLive(entry))
    return <EmptyState icon={QuillPenLine} tone="neutral" message={t('neverSigned')} />;
  return (
    <EmptyState icon={QuillPenLine} tone="warning" message={t('notSigned')}>
      <Button label={t('signNow')} onPress={() => askToSign(entry)} />
    </EmptyState>
  );
}
