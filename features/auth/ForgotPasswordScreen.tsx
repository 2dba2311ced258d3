import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MailCheckLine from 'react-native-remix-icon/src/icons/MailCheckLine';
import { Notice } from '@/components/ui/Notice';
import { AuthPage } from './AuthPage';
import { RequestLinkForm } from './RequestLinkForm';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState<string>();

  function askAgain(): void {
    router.replace({ pathname: '/forgot-password', params: { email } });
  }

  if (!email) return <RequestLinkForm purpose="askReset" onSent={setEmail} />;
  return (
    <AuthPage purpose="resetSent" onSubmit={askAgain}>
      <Notice tone="success" icon={MailCheckLine} message={t('resetSent.to', { email })} />
    </AuthPage>
  );
}
