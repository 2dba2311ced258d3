import type { locationEditSchema } from '@turnlark/rules/schemas/location';
import type { InferType } from 'yup';

export type SettingsEdit = InferType<typeof locationEditSchema>;

/** Only what was changed in a form, so that a colleague's edit to another setting survives. */
export function changedSettings(opened: SettingsEdit, saved: SettingsEdit): SettingsEdit {
  return Object.fromEntries(
    Object.entries(saved).filter(
      ([setting, value]) =>
        JSON.stringify(value) !== JSON.stringify(opened[setting as keyof SettingsEdit]),
    ),
  );
}
