import { deleteAccountSchema } from '@turnlark/rules/schemas/account';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPassword, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';

interface Props {
  name: string;
  onClose: () => void;
}

export function DeleteAccountSheet({ name, onClose }: Props): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'delete' });
  const { api } = useServices();
  const { signOut } = useSession();
  const form = useSchemaForm(deleteAccountSchema, { confirmation: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    await api.call('deleteAccount', { input });
    await signOut({ revoked: true });
    showToast({ tone: 'info', message: t('done', { name }) });
  });
  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('confirm')} tone="danger" busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose} footer={footer}>
      <Notice message={t('warning', { name })} />
      <SubmitContext value={submit}>
        <FormText
          control={control}
          name="confirmation"
          label={t('typeName', { name })}
          autoComplete="off"
          autoCorrect={false}
        />
        <FormPassword
          control={control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
        />
      </SubmitContext>
    </Sheet>
  );
}
