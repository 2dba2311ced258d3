import { LIMITS } from '@turnlark/rules/limits';
import { drawSchema } from '@turnlark/rules/schemas/shift';
import { notificationAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ShuffleLine from 'react-native-remix-icon/src/icons/ShuffleLine';
import { FormStepper, FormSwitch, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SkippedSheet } from '@/features/lineTools/SkippedSheet';
import { useBulkAction } from '@/features/lineTools/useBulkAction';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { EligibleCount } from './EligibleCount';
import { MessageTheRest } from './MessageTheRest';
import { PastDraws } from './PastDraws';
import { useDraw, type ShownDraw } from './useDraws';
import { WinnersSheet } from './WinnersSheet';

const formSchema = drawSchema.omit(['seed']);
const FIRST_DRAFT = { count: '1', maxPartySize: '', excludeWinners: true };

export function DrawsScreen(): ReactElement {
  const { t } = useTranslation('draws');
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const draw = useDraw();
  const bulk = useBulkAction();
  const form = useSchemaForm(formSchema, FIRST_DRAFT);
  const { control } = form;
  const [maxPartySize, excludeWinners] = useWatch({
    control,
    name: ['maxPartySize', 'excludeWinners'],
  });
  const [shownDraw, showDraw] = useState<ShownDraw>();

  const submit = submitWith(form, async (terms) => {
    Keyboard.dismiss();
    showDraw(await draw(terms));
    void notificationAsync();
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button
        icon={ShuffleLine}
        label={t(isOnline ? 'form.submit' : 'form.offline')}
        disabled={!isOnline}
        busy={form.formState.isSubmitting || bulk.running !== undefined}
        onPress={submit}
      />
    </>
  );
  return (
    <FormPage back title={t('title')} subtitle={location.name} footer={footer}>
      <SubmitContext value={isOnline ? submit : undefined}>
        <Card>
          <FormStepper
            control={control}
            name="count"
            label={t('form.count')}
            help={t('form.countHelp')}
            min={1}
            max={LIMITS.bulkEntries}
          />
          <FormText
            control={control}
            name="maxPartySize"
            label={t('form.maxPartySize')}
            placeholder={t('form.anySize')}
            inputMode="numeric"
          />
          <FormSwitch control={control} name="excludeWinners" label={t('form.excludeWinners')} />
          <EligibleCount typed={{ maxPartySize, excludeWinners }} />
        </Card>
      </SubmitContext>
      <MessageTheRest bulk={bulk} />
      <PastDraws onOpen={showDraw} />
      {shownDraw && (
        <WinnersSheet
          draw={shownDraw}
          onNotify={(entries) => bulk.run(entries, 'notify')}
          onClose={() => showDraw(undefined)}
        />
      )}
      <SkippedSheet bulk={bulk} />
    </FormPage>
  );
}
