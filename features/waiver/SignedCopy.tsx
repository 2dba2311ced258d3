import { useQuery } from '@tanstack/react-query';
import { SIGNATURE_BOX } from '@turnlark/rules/signatureShape';
import { formatInZone } from '@turnlark/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QuillPenLine from 'react-native-remix-icon/src/icons/QuillPenLine';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fact } from '@/features/guest/Fact';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { waiverQuery } from '@/features/sync/engine/queries';
import { loadStateOf } from '@/features/sync/loadState';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { Ink } from './Ink';
import { WaiverText } from './WaiverText';

interface Props {
  entryId: string;
  /** Until then, the server may not have the signature. */
  isSynced: boolean;
}

/** The signature and its time, over the waiver as it read then. */
export function SignedCopy({ entryId, isSynced }: Props): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('fields', { keyPrefix: 'waiver' });
  const { tz } = useCurrentLocation();
  const query = useQuery({ ...waiverQuery(useServices().api, entryId), enabled: isSynced });
  if (query.data === undefined) return <NotLoaded state={loadStateOf(query)} />;
  if (query.data === null)
    return <EmptyState icon={QuillPenLine} tone="neutral" message={t('gone')} />;

  const { waiverText, signature, signedAt } = query.data;
  const isDrawn = 'strokes' in signature;
  const when = {
    date: formatInZone(signedAt, tz, 'date', i18n.language),
    time: formatInZone(signedAt, tz, 'time', i18n.language),
  };
  return (
    <>
      <View style={styles.frame}>
        {isDrawn ? (
          <View accessible role="img" aria-label={t('signature')} style={styles.drawn}>
            <Ink strokes={signature.strokes} fit="meet" />
          </View>
        ) : (
          <AppText variant="title" centered style={styles.typed}>
            {signature.typedName}
          </AppText>
        )}
      </View>
      <Fact icon={QuillPenLine} text={t(isDrawn ? 'signedAt' : 'typedAt', when)} />
      <WaiverText text={waiverText} />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  frame: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  drawn: { width: '100%', aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height },
  typed: { padding: space.xl },
}));
