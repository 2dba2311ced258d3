import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SettingsForm } from '../SettingsForm';
import { CoordinatesField } from './CoordinatesField';
import { geofenceDraftOf, geofenceSchema, toGeofence } from './geofenceDraft';
import { RadiusField } from './RadiusField';

export function GeofenceScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'geofence' });
  return (
    <SettingsForm
      title={t('title')}
      draftOf={geofenceDraftOf}
      schema={geofenceSchema}
      toEdit={toGeofence}
    >
      {({ control }) => (
        <>
          <Card title={t('howClose')}>
            <RadiusField control={control} name="geofenceM" />
          </Card>
          <Card title={t('where')}>
            <CoordinatesField control={control} name="coordinates" />
          </Card>
          <Notice tone="neutral" icon={InformationLine} message={t('bypass')} />
        </>
      )}
    </SettingsForm>
  );
}
