import { LIMITS } from '@turnlark/rules/limits';
import { newEntrySchema, type NewEntry } from '@turnlark/rules/schemas/entry';
import { CHANNELS } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormStepper, FormSwitch, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { CountryPrefix } from './CountryPrefix';
import type { GuestDraft } from './guestDraft';

interface Props {
  title: string;
  subtitle: string;
  draft: GuestDraft;
  /** Starts with the keypad open. */
  isNew?: boolean;
  onSave: (input: NewEntry) => Promise<void>;
}

export function GuestForm({ draft, isNew, onSave, ...band }: Props): ReactElement {
  const { t } = useTranslation(['guest', 'common']);
  const { country, whatsappEnabled } = useCurrentLocation();
  const form = useSchemaForm(newEntrySchema, draft, { country });
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [phone, noPhone] = useWatch({ control, name: ['phone', 'noPhone'] });
  const submit = submitWith(form, onSave);
  // A saved form stays on screen while it slides away, where it must not be saved again.
  const isSaving = isSubmitting || isSubmitSuccessful;
  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('common:save')} busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <FormPage back footer={footer} {...band}>
      <SubmitContext value={isSaving ? undefined : submit}>
        <Card>
          {draft.noPhone && (
            <FormSwitch
              control={control}
              name="noPhone"
              label={t('noPhone')}
              help={t('form.noPhoneHelp')}
            />
          )}
          {/* Autofill is off throughout: it would offer the host's own details. */}
          {!noPhone && (
            <FormText
              control={control}
              name="phone"
              label={t('form.phone')}
              help={t('form.phoneHelp')}
              leading={!phone.includes('+') && <CountryPrefix country={country} />}
              inputMode="tel"
              autoComplete="off"
              autoFocus={isNew}
              enterKeyHint="next"
              onSubmitEditing={() =>
                form.getValues('name') && !isSaving ? submit() : form.setFocus('name')
              }
            />
          )}
          <FormText
            control={control}
            name="name"
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <FormStepper
            control={control}
            name="partySize"
            label={t('form.partySize')}
            min={1}
            max={LIMITS.partySize}
          />
          {whatsappEnabled && !noPhone && (
            <FormChips
              control={control}
              name="channel"
              label={t('form.channel')}
              options={CHANNELS.map((value) => ({ value, label: t(`channel.${value}`) }))}
            />
          )}
          <FormText
            control={control}
            name="notes"
            label={t('form.notes')}
            help={t('form.notesHelp')}
            multiline
            onSubmitEditing={undefined}
          />
        </Card>
      </SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
