import * as yup from 'yup';
import type { ClosedReason } from '../line/opening';
import type { WaitRange } from '../line/quotes';
import { selfJoinSchema } from '../schemas/entry';
import { problem, rawText } from '../schemas/parts';
import type { Instant } from '../types/entry';
import type { Location, LocationView } from '../types/location';
import { answers, type RouteGroup } from './define';

export const PIN_LENGTH = { min: 4, max: 8 };

const pin = rawText()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.normalize('NFKC').replace(/\s/g, '') : value,
  )
  .matches(new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`), {
    message: problem('pinInvalid', PIN_LENGTH),
  });

export const pinSchema = yup.object({ pin: pin.required(problem('pinInvalid', PIN_LENGTH)) });

/** All that a kiosk may know. */
export interface KioskView {
  location: Pick<
    Location,
    'id' | 'name' | 'tz' | 'country' | 'whatsappEnabled' | 'fields' | 'waiverText'
  >;
  closed: ClosedReason | null;
  opensAt: Instant | null;
}

export interface KioskPlace {
  position: number | null;
  ticket: number | null;
  range: WaitRange | null;
}

export const kioskRoutes = {
  setKioskPin: {
    method: 'PUT',
    path: '/api/locations/:id/kiosk/pin',
    summary: 'Set the PIN that ends kiosk mode',
    access: 'editSettings',
    scope: 'location',
    input: pinSchema,
    answer: answers<LocationView>(),
  },
  startKiosk: {
    method: 'POST',
    path: '/api/locations/:id/kiosk/start',
    summary: 'Lock this token to check-ins at one location. A PIN, if sent, must be right',
    access: 'switchKiosk',
    scope: 'location',
    input: yup.object({ pin }),
    answer: answers<void>(204),
  },
  leaveKiosk: {
    method: 'POST',
    path: '/api/locations/:id/kiosk/leave',
    summary: 'Unlock this token with the PIN',
    access: 'switchKiosk',
    scope: 'location',
    input: pinSchema,
    answer: answers<void>(204),
  },
  getKiosk: {
    method: 'GET',
    path: '/api/locations/:id/kiosk',
    summary: "Read what a kiosk's form asks, and whether the line is open",
    access: 'runKiosk',
    scope: 'location',
    answer: answers<KioskView>(),
  },
  checkInAtKiosk: {
    method: 'POST',
    path: '/api/locations/:id/kiosk/check-ins',
    summary: 'Check a guest in. For a place already held, the answer is all null',
    access: 'runKiosk',
    scope: 'location',
    input: selfJoinSchema,
    answer: answers<KioskPlace>(201),
  },
} as const satisfies RouteGroup;
