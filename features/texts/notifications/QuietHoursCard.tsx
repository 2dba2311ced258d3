import { use, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSwitch } from '@/components/form/fields';
import { SubmitContext } from '@/components/form/SubmitContext';
import { wordFieldError } from '@/components/form/useBinding';
import { TimeField } from '@/components/pickers/TimeField';
import { Card } from '@/components/ui/Card';
import { cityOf } from '@/features/locations/placeOptions';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import type { TopicProps } from '@/features/settings/SettingsForm';
import { themedStyles } from '@/theme/themedStyles';
import type { CleanNotifications, NotificationsDraft } from './notificationsDraft';

export function QuietHoursCard({
  control,
}: TopicProps<NotificationsDraft, CleanNotifications>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('texts', { keyPrefix: 'quiet' });
  const { tz } = useCurrentLocation();
  const submit = use(SubmitContext);
  const hasQuietHours = useWatch({ control, name: 'hasQuietHours' });
  return (
    <Card>
      <FormSwitch
        control={control}
        name="hasQuietHours"
        label={t('switch')}
        help={t('help', { city: cityOf(tz) })}
      />
      {hasQuietHours && (
        <View style={styles.times}>
          {(['from', 'to'] as const).map((edge) => (
            <View key={edge} style={styles.time}>
              <Controller
                control={control}
                name={`quietHours.${edge}`}
                rules={{ deps: 'quietHours.to' }}
                render={({ field: { ref, value, onChange }, fieldState }) => (
                  <TimeField
                    ref={ref}
                    label={t(edge)}
                    value={value}
                    error={wordFieldError(fieldState.error)}
                    onChange={onChange}
                    onSubmit={submit}
                  />
                )}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  time: { flexGrow: 1, flexBasis: 140 },
}));
