import { useMutation } from '@tanstack/react-query';
import { usePathname, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import ServerLine from 'react-native-remix-icon/src/icons/ServerLine';
import { Notice } from '@/components/ui/Notice';
import { AuthPage } from '@/features/auth/AuthPage';
import { SwitchNotice } from '@/features/auth/SwitchNotice';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { readAddress } from './readAddress';
import { useConnect } from './useConnect';

/** Anyone can write a link, so its server is not even called until the user agrees. */
export function OtherServerScreen({ address }: { address: string }): ReactElement {
  const connect = useMutation({ mutationFn: useConnect(usePathname() as Href) });
  const reading = readAddress(address);
  const [origin] = 'origins' in reading ? reading.origins : [];
  if (!origin) return <NotFoundScreen />;

  const failure = connect.error ? wordProblem(problemOf(connect.error)) : connect.data;
  return (
    <AuthPage
      purpose="otherServer"
      busy={connect.isPending}
      onSubmit={() => connect.mutate(origin)}
    >
      <Notice tone="info" icon={ServerLine} message={origin} />
      <SwitchNotice />
      {failure && <Notice message={failure} />}
    </AuthPage>
  );
}
