import { LINK_PATHS, type LinkPurpose } from '@turnlark/rules/mailedLinks';
import { REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { wordProblem } from '@/i18n/wordProblem';
import { toApiError, type ApiError } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';

const ASK_AGAIN = { signIn: '/email-link', reset: '/forgot-password' } as const;

export interface GoodLink {
  token: string;
  email: string;
  path: string;
  /** The link may die while its page is open. Any other error is thrown on. */
  catchDead: (error: unknown) => void;
}

interface Props {
  purpose: LinkPurpose;
  children: (link: GoodLink) => ReactElement;
}

type Verdict = { token: string } & ({ email: string } | { error: ApiError });

function isDeadLink({ status, problems }: ApiError): boolean {
  return status === REFUSAL_STATUS.invalid && !problems?.password;
}

/** Looks at the link in the address without using it up, and offers a new one if it is no good. */
export function MailedLink({ purpose, children }: Props): ReactElement {
  const { api } = useServices();
  const { token } = useLocalSearchParams<{ token: string }>();
  const [verdict, setVerdict] = useState<Verdict>();
  const [checks, setChecks] = useState(0);
  const recheck = (): void => setChecks((count) => count + 1);

  // Not a query: those are wiped when the sign-in changes, which is what this screen is for.
  useEffect(() => {
    let isWanted = true;
    api.call('checkMailedLink', { input: { token, purpose } }).then(
      ({ email }) => isWanted && setVerdict({ token, email }),
      (error: unknown) => isWanted && setVerdict({ token, error: toApiError(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [api, token, purpose, checks]);

  function catchDead(error: unknown): void {
    if (!isDeadLink(toApiError(error))) throw error;
    setVerdict({ token, error: toApiError(error) });
  }

  if (!verdict || verdict.token !== token) return <LoadingState />;
  if ('email' in verdict)
    return children({ ...verdict, path: `${LINK_PATHS[purpose]}/${token}`, catchDead });

  const isDead = isDeadLink(verdict.error);
  return (
    <AuthPage
      purpose={isDead ? 'deadLink' : 'uncheckedLink'}
      onSubmit={isDead ? () => router.replace(ASK_AGAIN[purpose]) : recheck}
    >
      <Notice message={wordProblem(verdict.error.problem)} />
    </AuthPage>
  );
}
