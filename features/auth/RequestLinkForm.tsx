import { requestLinkSchema } from '@turnlark/rules/schemas/auth';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT } from './emailInput';

const ROUTES = { askLink: 'requestSignInLink', askReset: 'requestPasswordReset' } as const;

interface Props {
  purpose: keyof typeof ROUTES;
  onSent: (email: string) => void;
  onHasCode?: (email: string) => void;
}

export function RequestLinkForm({ purpose, onSent, onHasCode }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(requestLinkSchema, { email });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    await api.call(ROUTES[purpose], { input });
    onSent(input.email);
  });
  const hasCode = onHasCode && (
    <Button
      variant="tinted"
      label={t('askLink.hasCode')}
      onPress={() => onHasCode(form.getValues('email'))}
    />
  );
  return (
    <AuthPage purpose={purpose} busy={isSubmitting} onSubmit={submit} alternative={hasCode}>
      <FormText
        control={control}
        name="email"
        label={t('email')}
        enterKeyHint="send"
        {...EMAIL_INPUT}
      />
      <FormError control={control} />
    </AuthPage>
  );
}
