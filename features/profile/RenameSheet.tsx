import { useQueryClient } from '@tanstack/react-query';
import { accountEditSchema } from '@turnlark/rules/schemas/account';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { refreshAccount } from '@/features/session/accountQueries';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useServices } from '@/services/ServicesContext';

interface Props {
  name: string;
  onClose: () => void;
}

export function RenameSheet({ name, onClose }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { api } = useServices();
  const queryClient = useQueryClient();
  const form = useSchemaForm(accountEditSchema, { name });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    await api.call('updateAccount', { input });
    refreshAccount(queryClient);
    onClose();
    showToast({ tone: 'success', message: t('rename.done') });
  });
  const footer = (
    <>
      <FormError control={control} />
      <OnlineButton label={t('common:save')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t('rename.title')} onClose={onClose} footer={footer}>
      <SubmitContext value={submit}>
        <FormText
          control={control}
          name="name"
          label={t('rename.name')}
          help={t('rename.help')}
          autoCapitalize="words"
          autoComplete="organization"
        />
      </SubmitContext>
    </Sheet>
  );
}
