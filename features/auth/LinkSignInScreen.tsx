import { linkSignInSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { MailedLink, type GoodLink } from './MailedLink';
import { OpenInApp } from './OpenInApp';
import { SwitchNotice } from './SwitchNotice';
import { useEnterApp } from './useEnterApp';

function Confirmation({ token, email, path, catchDead }: GoodLink): ReactElement {
  const { api } = useServices();
  const enterApp = useEnterApp();
  const form = useSchemaForm(linkSignInSchema, { token });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, (input) =>
    api.call('signInWithLink', { input }).then(enterApp, catchDead),
  );
  return (
    <AuthPage
      purpose="link"
      email={email}
      busy={isSubmitting}
      onSubmit={submit}
      alternative={<OpenInApp path={path} />}
    >
      <SwitchNotice email={email} />
      <FormError control={control} />
    </AuthPage>
  );
}

/** Mail scanners open every link, so only a pressed button signs in. */
export function LinkSignInScreen(): ReactElement {
  return <MailedLink purpose="signIn">{(link) => <Confirmation {...link} />}</MailedLink>;
}
