import { expect, test } from 'vitest';
import { LOCATION, uniquePhone } from '../support';
import { clientOf, openBusiness } from './backends';

export function settingsContract(backend) {
  test('a location starts from a preset, and is edited, copied and archived', async () => {
    const { call, refusal, add, location, id } = await openBusiness(backend, {
      preset: 'restaurant',
    });
    expect(location).toMatchObject({
      defaultServiceMin: 4,
      templates: { ready: expect.stringContaining('table') },
    });
    expect(await refusal('updateLocation', id, { geofenceM: 50 })).toBe('400 coordinateNeeded');
    const edited = await call('updateLocation', id, {
      fields: location.fields.slice(1),
      templates: { ready: null, join: 'Hi' },
    });
    expect(edited.templates).toEqual({ join: 'Hi' });
    expect(edited.fields).toMatchObject([
      { archived: false },
      { label: 'Seating', archived: true },
    ]);
    expect((await call('replaceDisplayLink', id)).displayUrl).not.toBe(location.displayUrl);

    const annex = await call('createLocation', '', { ...LOCATION, name: 'Annex' });
    expect(await call('copySettings', annex.id, { fromLocationId: id })).toMatchObject({
      name: 'Annex',
      fields: [{ label: 'High chair needed' }],
    });
    await add('Ana');
    expect(await refusal('archiveLocation', id)).toBe('409 lineNotEmpty');
    await call('archiveLocation', annex.id);
    expect(await refusal('listEntries', annex.id)).toBe('403 locationArchived');
    expect((await call('listLocations')).locations).toHaveLength(1);
    expect((await call('summarizeLocations')).locations).toMatchObject([
      { waiting: 1 },
      { archived: true },
    ]);
    expect((await call('unarchiveLocation', annex.id)).checkInState).toBe('open');
  });

  test('a waiver holds up service until it is signed or removed', async () => {
    const { call, refusal, add, act, id } = await openBusiness(backend, {
      waiverText: 'At my own risk',
    });
    const signature = { typedName: 'Ana' };
    const [ana, ben] = [await add('Ana', { signature }), await add('Ben')];
    expect(await refusal('actOnEntry', ben.id, { action: 'serve' })).toBe('409 waiverPending');
    await call('updateLocation', id, { waiverText: '' });
    expect((await act(ben, 'serve')).status).toBe('served');
    expect(await call('getWaiver', ana.id)).toEqual({
      waiverText: 'At my own risk',
      signature,
      signedAt: ana.waiverSignedAt,
    });
    await act(ana, 'anonymize');
    expect(await call('getWaiver', ana.id)).toBeNull();
  });

  test('a kiosk only checks guests in, until the PIN ends it', async () => {
    const { call, refusal, names, id } = await openBusiness(backend, { cap: 1 });
    expect(await refusal('startKiosk', id)).toBe('409 pinNotSet');
    expect((await call('setKioskPin', id, { pin: '2468' })).hasKioskPin).toBe(true);
    await call('startKiosk', id);
    expect(await refusal('listEntries', id)).toBe('403 kioskLocked');
    const ana = { name: 'Ana', phone: uniquePhone() };
    expect(await call('checkInAtKiosk', id, ana)).toEqual({
      position: 1,
      ticket: 1,
      range: { fromMin: 3, toMin: 8 },
    });
    expect((await call('checkInAtKiosk', id, ana)).position).toBeNull();
    expect((await call('getKiosk', id)).closed).toBe('lineFull');
    expect(await refusal('leaveKiosk', id, { pin: '1111' })).toBe('400 pinWrong');
    await call('leaveKiosk', id, { pin: '2468' });
    expect(await names()).toEqual(['Ana']);
  });

  test('an API key handles guests and nothing else, until it is revoked', async () => {
    const { call, refusal, nobody, id } = await openBusiness(backend);
    const made = await call('createApiKey', id, { name: 'Till' });
    expect(await refusal('createApiKey', id, { name: 'till' })).toBe('400 apiKeyNameTaken');
    expect((await call('listApiKeys', id)).keys).toEqual([{ ...made, key: undefined }]);
    const till = clientOf(backend, made.key);
    const entry = await till.call('addEntry', id, { noPhone: true });
    expect(await till.call('getEntry', entry.id)).toMatchObject({
      source: 'api',
      history: [{ actor: 'Till (API)' }],
    });
    expect(await till.refusal('endDay', id)).toBe('403 apiKeyForbidden');
    await call('revokeApiKey', made.id);
    expect(await till.refusal('listEntries', id)).toBe('401 apiKeyWrong');
    expect((await nobody.call('getOpenApi')).paths).toHaveProperty(['/api/entries/{id}']);
  });

  test('a webhook has a secret, and a delivery that cannot be made is logged as failed', async () => {
    const { call, refusal, location, id } = await openBusiness(backend);
    expect(await refusal('testWebhook', id)).toBe('409 noWebhook');
    // For the real server this is its own private address, which it refuses to call.
    const url = location.joinUrl;
    await call('setWebhook', id, { url });
    expect(await call('getWebhook', id)).toEqual({ url });
    const { secret } = await call('revealWebhookSecret', id);
    expect(secret).toMatch(/^whsec_/);
    expect((await call('replaceWebhookSecret', id)).secret).not.toBe(secret);
    expect(await call('testWebhook', id)).toEqual({
      failure: expect.any(String),
      httpStatus: null,
    });
    expect((await call('listWebhookDeliveries', id)).deliveries).toMatchObject([
      { type: 'webhook.test', status: 'failed' },
    ]);
    await call('removeWebhook', id);
    expect(await call('getWebhook', id)).toEqual({ url: null });
  });
}
