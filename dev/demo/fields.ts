import type { FieldDraft, FieldType } from '@turnlark/rules/types/location';

/** Ids are fixed, so that the demo's visits can answer them. */
function field(
  serial: number,
  label: string,
  type: FieldType,
  more: Partial<FieldDraft> = {},
): Required<FieldDraft> {
  const id = `4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4b0${serial}`;
  return { id, label, type, options: [], required: false, ...more };
}

export const SEATING = field(1, 'Seating', 'select', {
  options: ['First available', 'Inside', 'Terrace', 'Bar'],
});
export const HIGH_CHAIR = field(2, 'High chair needed', 'checkbox');

export const BOAT = field(3, 'Boat', 'select', {
  options: ['Single kayak', 'Tandem kayak', 'Paddleboard'],
  required: true,
});
export const HOURS_OUT = field(4, 'Hours on the water', 'number');
export const BIRTH_DATE = field(5, 'Date of birth', 'date');
export const EMERGENCY_CONTACT = field(6, 'Emergency contact', 'text');
export const CAN_SWIM = field(7, 'Everyone in my party can swim', 'checkbox', { required: true });
