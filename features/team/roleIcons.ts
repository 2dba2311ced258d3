import type { Role } from '@turnlark/rules/types/account';
import ShieldUserLine from 'react-native-remix-icon/src/icons/ShieldUserLine';
import UserLine from 'react-native-remix-icon/src/icons/UserLine';
import UserSettingsLine from 'react-native-remix-icon/src/icons/UserSettingsLine';
import type { Glyph } from '@/components/ui/Icon';

export const ROLE_ICONS: Record<Role, Glyph> = {
  owner: ShieldUserLine,
  manager: UserSettingsLine,
  host: UserLine,
};
