import { formatPhone } from '@turnlark/rules/phones';
import { formatInZone } from '@turnlark/rules/time';
import type { ImportRow } from '@turnlark/rules/types/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Answers } from '@/features/fields/Answers';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';

/** A row as it was understood, so that a misread column shows before anyone is added. */
export function GuestFacts({ guest }: { guest: ImportRow }): ReactElement {
  const { t, i18n } = useTranslation(['importing', 'guest']);
  const { tz, country, fields } = useCurrentLocation();
  const { phone, partySize, joinedAt, appointmentAt, notes, skip } = guest;

  function wordWhen(): string {
    if (appointmentAt)
      return t('rows.booked', {
        time: formatInZone(appointmentAt, tz, 'dayAndTime', i18n.language),
      });
    return joinedAt
      ? t('rows.joined', { date: formatInZone(joinedAt, tz, 'date', i18n.language) })
      : t('rows.joinsNow');
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {[
          phone ? formatPhone(phone, country) : t('guest:noPhone'),
          t('guest:party', { size: partySize }),
          wordWhen(),
        ].join(' · ')}
      </AppText>
      {notes !== '' && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {notes}
        </AppText>
      )}
      {skip ? (
        <View style={styles.reason}>
          <Badge label={t(`tally.${skip}`)} />
        </View>
      ) : (
        <Answers fields={fields} answers={guest.fields} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { alignItems: 'flex-start' } });
