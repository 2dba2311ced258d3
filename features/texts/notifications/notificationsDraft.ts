import { locationEditSchema } from '@turnlark/rules/schemas/location';
import { quietHoursSchema } from '@turnlark/rules/schemas/texts';
import type { LocationSettings, QuietHours } from '@turnlark/rules/types/location';
import { boolean, mixed, type InferType } from 'yup';
import type { SettingsEdit } from '@/features/settings/changedSettings';

const USUAL_QUIET_HOURS: QuietHours = { from: '21:00', to: '08:00' };

export interface NotificationsDraft {
  whatsappEnabled: boolean;
  hasQuietHours: boolean;
  quietHours: QuietHours;
}

export function notificationsDraftOf({
  whatsappEnabled,
  quietHours,
}: LocationSettings): NotificationsDraft {
  return {
    whatsappEnabled,
    hasQuietHours: quietHours !== null,
    quietHours: quietHours ?? USUAL_QUIET_HOURS,
  };
}

export const notificationsDraftSchema = locationEditSchema.pick(['whatsappEnabled']).shape({
  hasQuietHours: boolean().defined(),
  quietHours: mixed<QuietHours>()
    .defined()
    .when('hasQuietHours', { is: true, then: () => quietHoursSchema }),
});

export type CleanNotifications = InferType<typeof notificationsDraftSchema>;

export function toNotificationsEdit({
  whatsappEnabled,
  hasQuietHours,
  quietHours,
}: CleanNotifications): SettingsEdit {
  return { whatsappEnabled, quietHours: hasQuietHours ? quietHours : null };
}
