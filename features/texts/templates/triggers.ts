import type { LocationSettings } from '@turnlark/rules/types/location';
import type { TemplateKind } from '@turnlark/rules/types/message';

/** The texts that go by themselves once a setting says when. `usual` is offered on switching on. */
export const TRIGGERS = {
  close: { setting: 'gettingClosePosition', off: 0, usual: 3 },
  followup: { setting: 'followupDelayMin', off: null, usual: 120 },
  reminder: { setting: 'reminderBeforeMin', off: null, usual: 1_440 },
} as const;

export type AutomaticKind = keyof typeof TRIGGERS;

export function isAutomatic(kind: TemplateKind): kind is AutomaticKind {
  return kind in TRIGGERS;
}

/** The position or minutes that send the text. Null while it is off. */
export function triggerOf(kind: AutomaticKind, location: LocationSettings): number | null {
  return location[TRIGGERS[kind].setting] || null;
}

export function isOn(kind: TemplateKind, location: LocationSettings): boolean {
  return !isAutomatic(kind) || triggerOf(kind, location) !== null;
}
