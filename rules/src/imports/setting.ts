import type { Instant } from '../types/entry';
import type { Location } from '../types/location';

/** Where and when a file is read. `fields` are the live ones. */
export interface ImportSetting extends Pick<Location, 'tz' | 'country' | 'fields'> {
  now: Instant;
  /** The file is a workbook that counts its days from 1904, not 1900. */
  date1904?: boolean;
}
