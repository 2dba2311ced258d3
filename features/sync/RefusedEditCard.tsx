import { formatPhone } from '@turnlark/rules/phones';
import type { EntryEdit } from '@turnlark/rules/schemas/entry';
import { formatInZone, resolveTime } from '@turnlark/rules/time';
import type { Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { guestName } from '@/features/guest/guestName';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { i18n } from '@/i18n';
import { wordProblem } from '@/i18n/wordProblem';
import type { RefusedEdit } from '@/store/refusedSlice';
import { themedStyles } from '@/theme/themedStyles';
import { typedIn } from './engine/refusals';
import { useEngine } from './EngineContext';

function wordTyped(typed: EntryEdit, knownName: string, { country, tz }: Location): string {
  const bookedAt = typed.appointmentAt && resolveTime(typed.appointmentAt, tz);
  const details = [
    typed.name !== knownName && typed.name,
    typed.noPhone ? i18n.t('guest:noPhone') : typed.phone && formatPhone(typed.phone, country),
    typed.partySize && i18n.t('guest:party', { size: typed.partySize }),
    bookedAt && formatInZone(bookedAt, tz, 'dayAndTime', i18n.language),
  ];
  return [details.filter(Boolean).join(' · '), typed.notes].filter(Boolean).join('\n');
}

export function RefusedEditCard({ edit }: { edit: RefusedEdit }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const { refusals } = useEngine();
  const current = useCurrentLocation();
  const location = useLocations().data?.find(({ id }) => id === edit.entry.locationId) ?? current;
  const { command } = edit;
  const guest = guestName(edit.entry);
  const typed = typedIn(edit);
  const attempt = [
    t(`attempt.${command.type === 'act' ? command.input.action : command.type}`),
    formatInZone(edit.madeAt, location.tz, 'dayAndTime', i18n.language),
    location.id !== current.id && location.name,
  ];

  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.title}>
          <AppText variant="heading">{guest}</AppText>
          <AppText variant="caption" color="textMuted">
            {attempt.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Button
          label={t('common:dismiss')}
          aria-label={t('review.dismissOne', { guest })}
          variant="plain"
          style={styles.dismiss}
          onPress={() => refusals.dismiss([edit])}
        />
      </View>
      <AppText variant="small" tone="danger">
        {wordProblem(edit.problem)}
      </AppText>
      {typed && (
        <>
          <AppText variant="small" selectable>
            {wordTyped(typed, guest, location)}
          </AppText>
          <Button
            variant="tinted"
            label={t('common:retry')}
            onPress={() => void refusals.retry(edit)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  dismiss: { paddingHorizontal: space.xs },
}));
