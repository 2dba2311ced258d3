import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MailCloseLine from 'react-native-remix-icon/src/icons/MailCloseLine';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useSession } from '@/features/session/useSession';
import { wordProblem } from '@/i18n/wordProblem';
import { NO_ANSWER, toApiError } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';
import { AcceptInviteForm } from './AcceptInviteForm';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'accept' });
  const { api } = useServices();
  const { token } = useLocalSearchParams<{ token: string }>();
  // Not a query, which would be wiped and read again when accepting changes the sign-in.
  const {
    data: invite,
    error,
    mutate: look,
  } = useMutation({
    mutationFn: (input: { token: string }) => api.call('previewInvite', { input }),
  });
  useEffect(() => look({ token }), [look, token]);

  if (invite) return <AcceptInviteForm token={token} invite={invite} />;
  return (
    <Page title={t('unopened')}>
      <ScrollColumn>
        {error ? <Unusable error={error} onRetry={() => look({ token })} /> : <LoadingState />}
      </ScrollColumn>
    </Page>
  );
}

function Unusable({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'accept' });
  const isSignedIn = useSession().status === 'signedIn';
  const { problem, status } = toApiError(error);
  if (status === NO_ANSWER || status >= 500)
    return <ErrorState problem={problem} onRetry={onRetry} />;
  return (
    <EmptyState icon={MailCloseLine} tone="warning" message={wordProblem(problem)}>
      <Button
        label={t(isSignedIn ? 'home' : 'signIn')}
        onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
      />
    </EmptyState>
  );
}
