import { newBusiness } from './business';

export const DOOR = { latitude: 38.9, longitude: -77 };

const EVERY_OPTION = {
  fields: [
    { label: 'Pet', type: 'text', required: true },
    { label: 'Species', type: 'select', options: ['Dog', 'Cat', 'Rabbit'], required: true },
    { label: 'Weight in kg', type: 'number' },
    { label: 'Last vaccination', type: 'date' },
    { label: 'Nervous around other animals', type: 'checkbox' },
  ],
  waiverText: [
    'I am the owner of this animal, or act for the owner, and I am at least 18 years old.',
    'I agree to an examination and to any treatment that we discuss. I understand that every treatment carries some risk, and that no result can be promised.',
    'I will pay for the care given today before I leave.',
  ].join('\n\n'),
  waitingRoomMd:
    '## This month\n\nDental checks are **20% off**.\n\n- Keep dogs on a lead\n- Water is by the door\n\n[See our prices](https://example.com/prices)',
  lat: DOOR.latitude,
  lng: DOOR.longitude,
  geofenceM: 200,
  cap: 500,
  whatsappEnabled: true,
  hours: [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
    { day, opens: '06:00', closes: '18:00' },
    { day, opens: '18:00', closes: '06:00' },
  ]),
};

/** An always-open vet with all five kinds of field, a waiver, content and a geofence. */
export async function newVet(server: { url: string }, settings: object = {}) {
  const business = await newBusiness(server);
  const change = (input: object) =>
    business.api.call('checkInState' in input ? 'setCheckInState' : 'updateLocation', {
      id: business.locationId,
      input,
    });
  const location = await change({ ...EVERY_OPTION, ...settings });
  const [pet, species, weight, vaccinated, nervous] = location.fields.map((field) => field.id);
  const ids = { pet, species, weight, vaccinated, nervous };
  return { ...business, location, change, ids: ids as Record<keyof typeof ids, string> };
}
