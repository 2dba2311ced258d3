import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import { Notice } from '@/components/ui/Notice';
import { useLine } from '@/features/sync/useLine';

interface Props {
  maxPartySize: number;
  excludeWinners: boolean;
}

/** The pool as this device sees it. The server settles it at the moment of the draw. */
export function EligibleCount({ maxPartySize, excludeWinners }: Props): ReactElement | null {
  const { t } = useTranslation('draws');
  const { ranked, isLoading, error } = useLine();
  if (isLoading || error) return null;
  const count = ranked.filter(
    ({ status, partySize, picked }) =>
      status === 'waiting' && partySize <= maxPartySize && !(excludeWinners && picked),
  ).length;
  return (
    <Notice
      icon={GroupLine}
      tone={count > 0 ? 'brand' : 'warning'}
      message={t('eligible', { count })}
    />
  );
}
