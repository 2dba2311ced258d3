import { isEligible } from '@turnlark/rules/line/draw';
import { drawSchema } from '@turnlark/rules/schemas/shift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import { Notice } from '@/components/ui/Notice';
import { useLine } from '@/features/sync/useLine';

const termsSchema = drawSchema.pick(['maxPartySize', 'excludeWinners']);

interface Props {
  typed: { maxPartySize: string; excludeWinners: boolean };
}

/** The pool as this device sees it. The server settles it at the moment of the draw. */
export function EligibleCount({ typed }: Props): ReactElement | null {
  const { t } = useTranslation('draws');
  const { ranked, isLoading, error } = useLine();
  if (isLoading || error || !termsSchema.isValidSync(typed)) return null;
  const terms = termsSchema.cast(typed);
  const count = ranked.filter((entry) => isEligible(entry, terms)).length;
  return (
    <Notice
      icon={GroupLine}
      tone={count > 0 ? 'brand' : 'warning'}
      message={t('eligible', { count })}
    />
  );
}
