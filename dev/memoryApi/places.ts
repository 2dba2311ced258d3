import { reviseFields, tightens } from '@turnlark/rules/fields';
import { checkLocation, LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { presetFor } from '@turnlark/rules/presets';
import { Refusal } from '@turnlark/rules/refusal';
import type { RouteInput } from '@turnlark/rules/routes/table';
import { replacingAllTemplates } from '@turnlark/rules/texts/templates';
import type { Location, LocationEdit, LocationView } from '@turnlark/rules/types/location';
import type { WebhookEdit } from '@turnlark/rules/types/webhooks';
import { guestPageUrl } from '../../server/src/links';
import { MemoryLine } from './MemoryLine';
import type { Place, Store } from './Store';
import { overTheWire } from './wire';

export function presentLocation(store: Store, place: Place): LocationView {
  return {
    ...place.location,
    hasKioskPin: place.kioskPin !== undefined,
    joinUrl: guestPageUrl(store, 'join', place.publicSlug),
    displayUrl: guestPageUrl(store, 'display', place.displayToken),
  };
}

export function newWebhookSecret(store: Store): string {
  return `whsec_${store.newSecret()}`;
}

export function editWebhook(store: Store, place: Place, edit: WebhookEdit): void {
  const { webhookUrl: url = place.webhook?.url, webhookSecret = place.webhook?.secret } = edit;
  place.webhook = url ? { url, secret: webhookSecret ?? newWebhookSecret(store) } : undefined;
}

function saveSettings(store: Store, place: Place, edit: LocationEdit & WebhookEdit): void {
  const { fields, templates, webhookUrl, webhookSecret, ...columns } = overTheWire(edit);
  const location = { ...place.location, ...columns };
  checkLocation(location);
  if (fields) location.fields = reviseFields(location.fields, fields, store.newId);
  location.templates = Object.fromEntries(
    Object.entries({ ...location.templates, ...templates }).filter(([, body]) => body),
  );
  place.location = location;
  editWebhook(store, place, { webhookUrl, webhookSecret });
}

export function editPlace(
  store: Store,
  place: Place,
  edit: LocationEdit & WebhookEdit,
): LocationView {
  const now = store.now();
  const { fields } = place.location;
  saveSettings(store, place, edit);
  if (tightens(fields, place.location.fields)) place.location.fieldsTightenedAt = now;
  // The next tick then plans each one's reminder afresh.
  const unreminded = place.where(
    ({ appointmentAt, reminded }) => (appointmentAt ?? '') > now && !reminded,
  );
  if (place.location.reminderBeforeMin)
    for (const booking of unreminded) place.entries.set(booking.id, { ...booking, remindAt: now });
  store.write(place, { type: 'liftWaiver' });
  return presentLocation(store, place);
}

function emptyPlace(store: Store, location: Location): Place {
  return Object.assign(new MemoryLine(location, store.now(), store), {
    publicSlug: store.newSecret().slice(-10),
    displayToken: store.newSecret(),
    deliveries: [],
  });
}

export function addPlace(
  store: Store,
  accountId: string,
  { id = store.newId(), preset, ...chosen }: RouteInput<'createLocation'>,
): Place {
  const { name, tz, country } = chosen;
  const place =
    store.places.get(id) ??
    emptyPlace(store, { ...LOCATION_DEFAULTS, id, accountId, name, tz, country });
  if (place.location.accountId !== accountId) throw new Refusal('conflict', 'locationIdTaken');
  const filled = preset && presetFor(preset, chosen);
  const templates = replacingAllTemplates({ ...filled?.templates, ...chosen.templates });
  saveSettings(store, place, { ...filled, ...chosen, templates });
  store.places.set(id, place);
  return place;
}
