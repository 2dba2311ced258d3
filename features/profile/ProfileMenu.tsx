import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Building2Line from 'react-native-remix-icon/src/icons/Building2Line';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import { LoadingState } from '@/components/ui/LoadingState';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuSection } from '@/components/ui/MenuSection';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { SignOutEverywhereCard } from '@/features/auth/SignOutEverywhereCard';
import { useCan } from '@/features/auth/useCan';
import { LanguageChoice } from '@/features/language/LanguageChoice';
import { useSession } from '@/features/session/useSession';
import { SwitchBusinessCard } from '@/features/team/SwitchBusinessCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RenameSheet } from './RenameSheet';
import { WhoCard } from './WhoCard';

/** `children` are further cards about signing in. */
export function ProfileMenu({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { profile } = useSession();
  const mayManage = useCan('manageAccount');
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  if (!profile) return <LoadingState />;
  const { name } = profile.account;
  return (
    <>
      <WhoCard member={profile.member} />
      <MenuSection title={t('common:language')}>
        <LanguageChoice />
      </MenuSection>
      <MenuSection title={t('signIn')}>
        <SwitchBusinessCard />
        {children}
        <SignOutEverywhereCard />
        <SignOutButton />
      </MenuSection>
      {mayManage && (
        <MenuSection title={t('business')}>
          <MenuCard
            icon={Building2Line}
            label={t('rename.name')}
            detail={name}
            onPress={() => setSheet('rename')}
          />
          <MenuCard
            icon={DeleteBinLine}
            tone="danger"
            label={t('delete.title')}
            detail={t('delete.detail')}
            onPress={() => setSheet('delete')}
          />
          {sheet === 'rename' && <RenameSheet name={name} onClose={() => setSheet(null)} />}
          {sheet === 'delete' && <DeleteAccountSheet name={name} onClose={() => setSheet(null)} />}
        </MenuSection>
      )}
    </>
  );
}
