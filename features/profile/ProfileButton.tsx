import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserLine from 'react-native-remix-icon/src/icons/UserLine';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { ProfileMenu } from './ProfileMenu';

/** The profile for someone with no location, who has no Manage tab. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation('profile');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={UserLine} label={t('title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <ProfileMenu />
      </Sheet>
    </>
  );
}
