import { selfJoinSchema } from '@turnlark/rules/schemas/entry';
import type { Entry } from '@turnlark/rules/types/entry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { goBack } from '@/components/layout/goBack';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { showToast } from '@/components/ui/showToast';
import { guestName } from '@/features/guest/guestName';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useRoutedGuest } from '@/features/guest/useRoutedGuest';
import { useTakeAction } from '@/features/guest/useTakeAction';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLineActions } from '@/features/sync/useLineActions';
import { WaiverField } from './WaiverField';

const formSchema = selfJoinSchema.pick(['signature']);
const NEXT_STEPS = ['serve', 'start'] as const;

/** For handing to a guest. With `?next=serve`, signing also serves them. */
export function SignWaiverScreen(): ReactElement {
  const { t } = useTranslation('fields');
  const guest = useRoutedGuest();
  if (guest.entry) return <SignWaiver key={guest.entry.id} entry={guest.entry} />;
  return (
    <Page back title={t('waiver.signTitle')}>
      <NotLoaded state={guest} />
    </Page>
  );
}

function SignWaiver({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation(['fields', 'guest']);
  const location = useCurrentLocation();
  const actions = useLineActions();
  const takeAction = useTakeAction();
  const params = useLocalSearchParams();
  const form = useSchemaForm(formSchema, { signature: null }, location);
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const isSaving = isSubmitting || isSubmitSuccessful;
  const next = NEXT_STEPS.find((step) => step === params.next);
  const name = guestName(entry);
  const band = { title: t('waiver.signTitle'), subtitle: name };

  function carryOn(): void {
    if (next) takeAction({ ...entry, waiverPending: false }, next);
    goBack();
  }

  const submit = submitWith(form, async ({ signature }) => {
    await actions.edit(entry, { signature });
    if (!next) showToast({ tone: 'success', message: t('waiver.signedToast', { name }) });
    carryOn();
  });

  // They signed from their link in the meantime, or the waiver was removed.
  if (!entry.waiverPending && !isSaving) {
    return (
      <Page back {...band}>
        <EmptyState icon={CheckLine} tone="success" message={t('waiver.nothingToSign', { name })}>
          <Button label={next ? t(`guest:action.${next}`) : t('waiver.done')} onPress={carryOn} />
        </EmptyState>
      </Page>
    );
  }

  const footer = (
    <>
      <FormError control={control} />
      <Button
        label={t(next ? `waiver.signAnd.${next}` : 'waiver.sign')}
        busy={isSaving}
        onPress={submit}
      />
    </>
  );
  return (
    <FormPage back footer={footer} {...band}>
      <SubmitContext value={isSaving ? undefined : submit}>
        <Card>
          <WaiverField control={control} location={location} />
        </Card>
      </SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
