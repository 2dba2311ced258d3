import { LIMITS } from '@turnlark/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSwitch, FormText } from '@/components/form/fields';
import { Card } from '@/components/ui/Card';
import { cityOf } from '@/features/locations/placeOptions';
import { SettingsForm } from '../SettingsForm';
import { hoursDraftOf, hoursDraftSchema, toHoursEdit } from './hoursDraft';
import { WeeklyHours } from './WeeklyHours';

export function HoursScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'limits' });
  return (
    <SettingsForm
      title={t('title')}
      draftOf={hoursDraftOf}
      schema={hoursDraftSchema}
      toEdit={toHoursEdit}
    >
      {({ control }, { tz }) => (
        <>
          <Card title={t('when')}>
            <FormSwitch
              control={control}
              name="hasHours"
              label={t('switch')}
              help={t('switchHelp', { city: cityOf(tz) })}
            />
            <WeeklyHours control={control} />
          </Card>
          <Card title={t('limits')}>
            <FormText
              control={control}
              name="cap"
              label={t('cap')}
              help={t('capHelp')}
              placeholder={t('noCap')}
              inputMode="numeric"
            />
            <FormSwitch
              control={control}
              name="onePlacePerPhone"
              label={t('onePlace')}
              help={t('onePlaceHelp', { max: LIMITS.placesPerPhone })}
            />
            <FormText
              control={control}
              name="joinsPerAddress"
              label={t('joins', { minutes: LIMITS.joinWindowMin })}
              help={t('joinsHelp')}
              inputMode="numeric"
            />
          </Card>
        </>
      )}
    </SettingsForm>
  );
}
