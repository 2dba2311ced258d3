import { locationEditSchema } from '@turnlark/rules/schemas/location';
import type { LocationView } from '@turnlark/rules/types/location';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm, type SchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { goBack } from '@/components/layout/goBack';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useServices } from '@/services/ServicesContext';
import { changedSettings, type SettingsEdit } from './changedSettings';
import { OnlineButton } from './OnlineButton';
import { SettingsGate } from './SettingsGate';

/** For a part of a topic's page. */
export type TopicProps<Draft extends FieldValues, Clean = SettingsEdit> = Pick<
  SchemaForm<Draft, Clean>,
  'control'
>;

interface Props<Draft extends FieldValues, Schema extends AnyObjectSchema> {
  title: string;
  /** The topic's settings, as its form holds them. */
  draftOf: (location: LocationView) => Draft;
  /** With `toEdit`, for a draft that is shaped differently from what the API takes. */
  schema?: Schema;
  toEdit?: (clean: InferType<Schema>, location: LocationView) => SettingsEdit;
  /** Where a save leads. Back, unless given. */
  onSaved?: () => void;
  children: (form: SchemaForm<Draft, InferType<Schema>>, location: LocationView) => ReactNode;
}

/** One topic's page of settings for the current location. */
export function SettingsForm<
  Draft extends FieldValues,
  Schema extends AnyObjectSchema = typeof locationEditSchema,
>(props: Props<Draft, Schema>): ReactElement {
  return (
    <SettingsGate>
      <TopicForm {...props} />
    </SettingsGate>
  );
}

function asItIs(clean: SettingsEdit): SettingsEdit {
  return clean;
}

function TopicForm<Draft extends FieldValues, Schema extends AnyObjectSchema>({
  title,
  draftOf,
  schema,
  toEdit = asItIs,
  onSaved = goBack,
  children,
}: Props<Draft, Schema>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { api } = useServices();
  const location = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const [opened] = useState(() => draftOf(location));
  const rules: AnyObjectSchema = schema ?? locationEditSchema;
  const form: SchemaForm<Draft, InferType<Schema>> = useSchemaForm(rules, opened);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  const submit = submitWith(form, async (clean) => {
    const before = toEdit(rules.cast(opened, { assert: false }), location);
    const input = changedSettings(before, toEdit(clean, location));
    storeLocation(await api.call('updateLocation', { id: location.id, input }));
    showToast({ tone: 'success', message: t('saved') });
    onSaved();
  });

  const footer = (
    <>
      <FormError control={control} />
      <OnlineButton label={t('common:save')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage back title={title} subtitle={location.name} footer={footer}>
      <SubmitContext value={submit}>{children(form, location)}</SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
