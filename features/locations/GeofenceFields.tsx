import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowUpSLine from 'react-native-remix-icon/src/icons/ArrowUpSLine';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { Card } from '@/components/ui/Card';
import { MenuCard } from '@/components/ui/MenuCard';
import { CoordinatesField } from '@/features/settings/geofence/CoordinatesField';
import { RadiusField } from '@/features/settings/geofence/RadiusField';
import type { LocationDraft } from './locationDraft';
import type { CleanLocation } from './locationFormSchema';

interface Props {
  control: SchemaForm<LocationDraft, CleanLocation>['control'];
  inUse: boolean;
}

/** Folded away unless it is in use or holds an error. */
export function GeofenceFields({ control, inUse }: Props): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'form' });
  const { errors } = useFormState({ control });
  const [open, setOpen] = useState(inUse);
  if (!open && (errors.coordinates || errors.geofenceM)) setOpen(true);
  return (
    <>
      <MenuCard
        icon={MapPinLine}
        label={t('more')}
        detail={t('moreDetail')}
        aria-expanded={open}
        trailingIcon={open ? ArrowUpSLine : ArrowDownSLine}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card>
          <RadiusField control={control} name="geofenceM" />
          <CoordinatesField control={control} name="coordinates" />
        </Card>
      )}
    </>
  );
}
