import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

/** Also finds a zone by an older or lesser name, as devices report them: Asia/Calcutta. */
export function findZone(tz: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === tz) ??
    rawTimeZones.find(({ group }) => group.includes(tz))
  );
}
