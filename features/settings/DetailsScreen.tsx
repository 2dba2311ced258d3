import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { draftOf } from '@/features/locations/locationDraft';
import { LocationFields } from '@/features/locations/LocationFields';
import { locationFormSchema, toLocationInput } from '@/features/locations/locationFormSchema';
import { SettingsForm } from './SettingsForm';

interface Props {
  title?: string;
  onSaved?: () => void;
}

export function DetailsScreen({ title, onSaved }: Props): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsForm
      title={title ?? t('details.title')}
      draftOf={draftOf}
      schema={locationFormSchema}
      toEdit={toLocationInput}
      onSaved={onSaved}
    >
      {({ control }) => <LocationFields control={control} />}
    </SettingsForm>
  );
}
