import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch, FormText } from '@/components/form/fields';
import { FormSelect } from '@/components/form/FormSelect';
import { Card } from '@/components/ui/Card';
import type { TopicProps } from '@/features/settings/SettingsForm';
import { GeofenceFields } from './GeofenceFields';
import type { LocationDraft } from './locationDraft';
import type { CleanLocation } from './locationFormSchema';
import { countryOptions, timeZoneOptions } from './placeOptions';

interface Props extends TopicProps<LocationDraft, CleanLocation> {
  belowName?: ReactNode;
}

export function LocationFields({ control, belowName }: Props): ReactElement {
  const { t, i18n } = useTranslation('locations');
  const draft = useFormState({ control }).defaultValues as LocationDraft;
  return (
    <>
      <Card>
        <FormText
          control={control}
          name="name"
          label={t('form.name')}
          help={t('form.nameHelp')}
          autoCapitalize="words"
          autoComplete="off"
        />
        {belowName}
        <FormSelect
          control={control}
          name="tz"
          label={t('form.tz')}
          options={timeZoneOptions(draft.tz, i18n.language, t)}
        />
        <FormSelect
          control={control}
          name="country"
          label={t('form.country')}
          help={t('form.countryHelp')}
          options={countryOptions(i18n.resolvedLanguage ?? i18n.language, t)}
        />
      </Card>
      <Card>
        <FormText
          control={control}
          name="defaultServiceMin"
          label={t('form.pace')}
          help={t('form.paceHelp')}
          inputMode="decimal"
        />
        <FormSwitch
          control={control}
          name="longTerm"
          label={t('form.longTerm')}
          help={t('form.longTermHelp')}
        />
      </Card>
      <GeofenceFields control={control} inUse={draft.geofenceM !== '0'} />
    </>
  );
}
