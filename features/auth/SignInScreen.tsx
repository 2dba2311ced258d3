import { signInSchema } from '@turnlark/rules/schemas/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormPassword, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { ServerCard } from '@/features/server/ServerCard';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { AuthLink } from './AuthLink';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT } from './emailInput';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { begin } = useSession();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const email = useWatch({ control, name: 'email' });
  const params = email ? { email } : {};
  const submit = submitWith(form, async (input) => {
    const { token } = await api.call('signIn', { input });
    await begin(token);
  });
  return (
    <AuthPage
      purpose="signIn"
      busy={isSubmitting}
      onSubmit={submit}
      alternative={
        <Button
          variant="tinted"
          label={t('signIn.byLink')}
          onPress={() => router.push({ pathname: '/email-link', params })}
        />
      }
    >
      <ServerCard />
      <FormText control={control} name="email" label={t('email')} {...EMAIL_INPUT} />
      <FormPassword
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <View style={styles.forgot}>
        <AuthLink href={{ pathname: '/forgot-password', params }}>{t('forgot')}</AuthLink>
      </View>
      <FormError control={control} />
    </AuthPage>
  );
}

const useStyles = themedStyles(({ space }) => ({
  forgot: { alignSelf: 'flex-end', marginVertical: -space.md, marginEnd: -space.sm },
}));
