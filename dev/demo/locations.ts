import {
  BIRTH_DATE,
  BOAT,
  CAN_SWIM,
  EMERGENCY_CONTACT,
  HIGH_CHAIR,
  HOURS_OUT,
  SEATING,
} from './fields';

/** Open to anyone at any hour: it has no opening hours, geofence, waiver or required field. */
export const DINING_ROOM = {
  id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a01',
  name: 'Harbor Kitchen',
  defaultServiceMin: 5,
  fields: [SEATING, HIGH_CHAIR],
  waitingRoomMd: `## Tonight's specials

- **Seared scallops** with brown butter and capers
- **Harbor chowder** in a sourdough bowl
- **Lemon tart** with toasted meringue

Oysters are half price at the bar while you wait. [See the full menu](https://harbor.example/menu)`,
};

export const OYSTER_BAR = {
  id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a02',
  name: 'Harbor Oyster Bar',
  defaultServiceMin: 8,
};

/** Shows a waiver and every type of field. */
export const BOATHOUSE = {
  id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a03',
  name: 'Harbor Boathouse',
  defaultServiceMin: 10,
  fields: [BOAT, HOURS_OUT, BIRTH_DATE, EMERGENCY_CONTACT, CAN_SWIM],
  waiverText: `I understand that paddling carries risks, including capsizing, cold water and other boats, and I take part at my own risk.

Everyone in my party will wear a life jacket, stay inside the harbor wall and follow the crew's instructions.`,
};

export const DEMO_LOCATIONS = [DINING_ROOM, OYSTER_BAR, BOATHOUSE];

export type DemoLocation = (typeof DEMO_LOCATIONS)[number];
