import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/features/auth/useCan';
import { ProfileButton } from '@/features/profile/ProfileButton';
import { useSession } from '@/features/session/useSession';
import { ArchivedLocations } from './ArchivedLocations';
import { NewLocationForm } from './NewLocationForm';
import { NoLocationPage } from './NoLocationPage';

/** Where someone with no location lands: an owner makes one, anyone else must be given one. */
export function SetupScreen(): ReactElement {
  const { t } = useTranslation('locations');
  const businessName = useSession().profile?.account.name;
  return useCan('addLocations') ? (
    <NewLocationForm
      subtitle={t('create.first')}
      actions={<ProfileButton />}
      suggestedName={businessName}
    >
      <ArchivedLocations />
    </NewLocationForm>
  ) : (
    <NoLocationPage subtitle={businessName} actions={<ProfileButton />} />
  );
}
