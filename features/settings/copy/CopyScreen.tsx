import { useMutation } from '@tanstack/react-query';
import type { LocationView } from '@turnlark/rules/types/location';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import { CallError } from '@/components/form/CallError';
import { FormPage } from '@/components/layout/FormPage';
import { goBack } from '@/components/layout/goBack';
import { Page } from '@/components/layout/Page';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useServices } from '@/services/ServicesContext';
import { OnlineButton } from '../OnlineButton';
import { SettingsGate } from '../SettingsGate';
import { Replacements } from './Replacements';

export function CopyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'copy' });
  const target = useCurrentLocation();
  const others = useLocations().data?.filter(({ id }) => id !== target.id) ?? [];
  return (
    <SettingsGate>
      {others.length > 0 ? (
        <CopyForm target={target} others={others} />
      ) : (
        <Page back title={t('title')} subtitle={target.name}>
          <EmptyState icon={FileCopyLine} message={t('noOther')} />
        </Page>
      )}
    </SettingsGate>
  );
}

interface Props {
  target: LocationView;
  others: LocationView[];
}

function CopyForm({ target, others }: Props): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'copy' });
  const { api } = useServices();
  const storeLocation = useStoreLocation();
  const [fromLocationId, setFromLocationId] = useState(others[0]?.id ?? '');
  const [asking, setAsking] = useState(false);
  const source = others.find(({ id }) => id === fromLocationId);
  const names = { source: source?.name, target: target.name };
  const { mutate, isPending, error } = useMutation({
    // Fails at once: a paused copy would overwrite settings whenever the network came back.
    networkMode: 'always',
    mutationFn: () => api.call('copySettings', { id: target.id, input: { fromLocationId } }),
    onSuccess: (saved) => {
      storeLocation(saved);
      showToast({ tone: 'success', message: t('done', names) });
    },
  });

  function copy(): void {
    setAsking(false);
    mutate(undefined, { onSuccess: goBack });
  }

  const footer = (
    <>
      <CallError error={error} />
      <OnlineButton
        label={t('submit')}
        disabled={!source}
        busy={isPending}
        onPress={() => setAsking(true)}
      />
    </>
  );
  return (
    <FormPage back title={t('title')} subtitle={target.name} footer={footer}>
      <Card title={t('from')}>
        <ChipRow
          kind="radio"
          label={t('from')}
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
          value={fromLocationId}
          onChange={setFromLocationId}
        />
      </Card>
      {source && <Replacements source={source} target={target} />}
      <ConfirmDialog
        visible={asking}
        tone="danger"
        title={t('question', names)}
        message={t('warning', names)}
        confirmLabel={t('confirm')}
        onConfirm={copy}
        onCancel={() => setAsking(false)}
      />
    </FormPage>
  );
}
