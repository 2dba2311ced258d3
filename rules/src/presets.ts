import { LIMITS } from './limits';
import { LOCATION_DEFAULTS } from './locations';
import type { FieldDraft, FieldType, Location } from './types/location';

export const PRESET_KINDS = [
  'restaurant',
  'event',
  'retail',
  'healthcare',
  'veterinary',
  'other',
] as const;
export type PresetKind = (typeof PRESET_KINDS)[number];

/** Has no waiver, geofence or hours: only the owner may decide to turn guests away. */
interface Preset extends Pick<
  Location,
  'defaultServiceMin' | 'onePlacePerPhone' | 'joinsPerAddress' | 'displayTicketsOnly' | 'templates'
> {
  fields: FieldDraft[];
}

const PLAIN: Preset = {
  defaultServiceMin: LOCATION_DEFAULTS.defaultServiceMin,
  onePlacePerPhone: LOCATION_DEFAULTS.onePlacePerPhone,
  joinsPerAddress: LOCATION_DEFAULTS.joinsPerAddress,
  displayTicketsOnly: LOCATION_DEFAULTS.displayTicketsOnly,
  templates: {},
  fields: [],
};

function ask(label: string, type: FieldType, options: string[] = []): FieldDraft {
  return { label, type, options, required: false };
}

function ready(news: string): Preset['templates'] {
  return {
    ready: `{business}: Hi {name}, ${news} Reply Y if you are coming, MORE for 10 more minutes or C to leave.`,
  };
}

export const PRESETS: Record<PresetKind, Preset> = {
  restaurant: {
    ...PLAIN,
    defaultServiceMin: 4,
    templates: ready('your table is ready!'),
    fields: [
      ask('Seating', 'select', ['First available', 'Inside', 'Outside', 'Bar']),
      ask('High chair needed', 'checkbox'),
    ],
  },
  event: {
    ...PLAIN,
    defaultServiceMin: 1,
    onePlacePerPhone: true,
    joinsPerAddress: LIMITS.eventJoinsPerAddress,
    templates: ready("you're up! Show ticket {ticket}."),
  },
  retail: {
    ...PLAIN,
    defaultServiceMin: 6,
    templates: ready('we are ready to help you.'),
    fields: [
      ask('How can we help?', 'select', ['Advice', 'Order pickup', 'Return or exchange', 'Repair']),
    ],
  },
  healthcare: {
    ...PLAIN,
    defaultServiceMin: 12,
    displayTicketsOnly: true,
    templates: ready('please come to the front desk.'),
    fields: [ask('Date of birth', 'date'), ask('This is my first visit', 'checkbox')],
  },
  veterinary: {
    ...PLAIN,
    defaultServiceMin: 15,
    templates: ready('please bring your pet in.'),
    fields: [
      ask("Pet's name", 'text'),
      ask('Kind of animal', 'select', ['Dog', 'Cat', 'Rabbit', 'Bird', 'Other']),
      ask('Reason for visit', 'text'),
    ],
  },
  other: PLAIN,
};

/** A preset's ready text is for a guest who waits nearby, so a long-term list keeps its default. */
export function presetFor(kind: PresetKind, { longTerm }: { longTerm?: boolean }): Preset {
  return longTerm ? { ...PRESETS[kind], templates: {} } : PRESETS[kind];
}
