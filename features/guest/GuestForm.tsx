import { liveFields } from '@turnlark/rules/fields';
import { LIMITS } from '@turnlark/rules/limits';
import { isAwaitingTurn, isLive } from '@turnlark/rules/line/order';
import { normalizePhone } from '@turnlark/rules/phones';
import { newEntrySchema, type NewEntry } from '@turnlark/rules/schemas/entry';
import type { Entry } from '@turnlark/rules/types/entry';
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
import type { BandProps } from '@/components/layout/Band';
import { FormPage } from '@/components/layout/FormPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AnswersError } from '@/features/fields/AnswersError';
import { CustomFields } from '@/features/fields/CustomFields';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { WaiverField } from '@/features/waiver/WaiverField';
import { CountryPrefix } from './CountryPrefix';
import type { GuestDraft } from './guestDraft';
import { NameField } from './NameField';
import { PhoneNotices } from './PhoneNotices';
import { usePrefill } from './usePrefill';
import { VisitFields } from './VisitFields';

interface Props {
  band: BandProps;
  /** Takes the band's place while Appointment is chosen. */
  bookingBand?: BandProps;
  draft: GuestDraft;
  /** The guest being edited. Without one, the form adds a guest. */
  entry?: Entry;
  onSave: (input: NewEntry) => Promise<void>;
}

export function GuestForm({ band, bookingBand, draft, entry, onSave }: Props): ReactElement {
  const { t } = useTranslation(['guest', 'common', 'fields']);
  const location = useCurrentLocation();
  const { country, whatsappEnabled, waiverText } = location;
  const form = useSchemaForm(newEntrySchema, draft, { ...location, storedAnswers: entry?.fields });
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [phone, noPhone, appointmentAt] = useWatch({
    control,
    name: ['phone', 'noPhone', 'appointmentAt'],
  });
  const mobile = noPhone ? null : normalizePhone(phone, country);
  const lastVisit = usePrefill(form, entry ? null : mobile);
  const submit = submitWith(form, onSave);
  // A saved form stays on screen while it slides away, where it must not be saved again.
  const isSaving = isSubmitting || isSubmitSuccessful;

  /** A name that was only filled in gets a look first: two people may share a phone. */
  function leavePhone(): void {
    const name = form.getValues('name');
    if (name && name !== lastVisit?.name && !isSaving) submit();
    else form.setFocus('name');
  }

  const footer = (
    <>
      <FormError control={control} />
      <AnswersError control={control} location={location} />
      <Button label={t('common:save')} busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <FormPage back footer={footer} {...band} {...(appointmentAt !== null && bookingBand)}>
      <SubmitContext value={isSaving ? undefined : submit}>
        <Card>
          {(!entry || isAwaitingTurn(entry)) && (
            <VisitFields control={control} offersWalkIn={entry?.kind !== 'appointment'} />
          )}
          {/* Above the phone, so that Tab goes from the phone straight to the name. */}
          <FormSwitch
            control={control}
            name="noPhone"
            label={t('noPhone')}
            help={noPhone ? t('form.noPhoneHelp') : undefined}
          />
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
              autoFocus={!entry}
              enterKeyHint="next"
              onSubmitEditing={leavePhone}
            />
          )}
          <NameField control={control} suggested={lastVisit?.name} />
          {mobile !== null && mobile !== entry?.phone && !isSaving && (
            <PhoneNotices phone={mobile} lastVisit={lastVisit} />
          )}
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
        {liveFields(location).length > 0 && (
          <Card title={t('fields:title')}>
            <CustomFields control={control} location={location} />
          </Card>
        )}
        {waiverText !== '' && (!entry || (entry.waiverPending && isLive(entry))) && (
          <Card title={t('fields:waiver.title')}>
            <AppText variant="caption" color="textMuted">
              {t('fields:waiver.later')}
            </AppText>
            <WaiverField control={control} location={location} />
          </Card>
        )}
      </SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
