/** Open to anyone at any hour: it has no opening hours, geofence or waiver. */
export const DINING_ROOM = {
  id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a01',
  name: 'Harbor Kitchen',
  defaultServiceMin: 5,
};

export const OYSTER_BAR = {
  id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a02',
  name: 'Harbor Oyster Bar',
  defaultServiceMin: 8,
};

export const DEMO_LOCATIONS = [DINING_ROOM, OYSTER_BAR];

export type DemoLocation = (typeof DEMO_LOCATIONS)[number];
