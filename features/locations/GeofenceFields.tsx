import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowUpSLine from 'react-native-remix-icon/src/icons/ArrowUpSLine';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import { FormText } from '@/components/form/fields';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { Card } from '@/components/ui/Card';
import { MenuCard } from '@/components/ui/MenuCard';
import type { LocationDraft } from './locationDraft';
import type { LocationInput } from './locationFormSchema';

// The decimal keypads have no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

interface Props {
  control: SchemaForm<LocationDraft, LocationInput>['control'];
  inUse: boolean;
}

/** Folded away unless it is in use or holds an error. */
export function GeofenceFields({ control, inUse }: Props): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'form' });
  const { errors } = useFormState({ control });
  const [open, setOpen] = useState(inUse);
  if (!open && (errors.lat || errors.lng || errors.geofenceM)) setOpen(true);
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
          <FormText
            control={control}
            name="lat"
            label={t('lat')}
            help={t('latHelp')}
            keyboardType={SIGNED_KEYPAD}
            autoFocus={!inUse}
          />
          <FormText
            control={control}
            name="lng"
            label={t('lng')}
            help={t('lngHelp')}
            keyboardType={SIGNED_KEYPAD}
          />
          <FormText
            control={control}
            name="geofenceM"
            label={t('geofence')}
            help={t('geofenceHelp')}
            inputMode="numeric"
          />
        </Card>
      )}
    </>
  );
}
