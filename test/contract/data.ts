import { plusDays } from '@turnlark/rules/time';
import { expect, test } from 'vitest';
import { byHeading, readCsv, readWorkbook } from '../support/sheets';
import { openBusiness } from './backends';

export function dataContract(backend) {
  /** Three days ago Ana waited 10 minutes and Ben 30. */
  async function withPastVisits() {
    const business = await openBusiness(backend);
    const day = plusDays(new Date().toISOString(), -3);
    for (const [name, servedAt] of [
      ['Ana', '22:10'],
      ['Ben', '22:30'],
    ]) {
      const { id } = await business.add(name, { madeAt: `${day}T22:00` });
      await business.call('actOnEntry', id, { action: 'serve', madeAt: `${day}T${servedAt}` });
    }
    return { ...business, range: { from: day, to: day } };
  }

  test('figures and exports cover local days', async () => {
    const { call, range, id } = await withPastVisits();
    const figures = await call('getAnalytics', id, range);
    expect(figures).toMatchObject({
      served: 2,
      people: 4,
      medianWaitMin: 20,
      previous: { joined: 0 },
    });
    expect(figures.hours[22]).toBe(2);
    expect(await call('getAllAnalytics', '', range)).toEqual(figures);

    expect(await call('countExportable', id, range)).toEqual({ count: 2 });
    const guests = await call('exportFile', id, range);
    expect(guests.contentType).toBe('text/csv');
    expect(byHeading(readCsv(guests.bytes))).toMatchObject([
      { Joined: `${range.to} 22:00:00` },
      { Status: 'Served' },
    ]);
    const report = await call('exportFile', id, { ...range, type: 'report', format: 'xlsx' });
    expect((await readWorkbook(report.bytes)).Summary).toContainEqual(['Served', 2, 0]);
  });

  test('an import is previewed, adds nobody twice, and reads an exported workbook', async () => {
    const { call, names, id } = await openBusiness(backend);
    const text =
      'Name,Phone,Joined\nBen,2025550112,2025-04-02\nAna,2025550111,2025-03-14\nCy,12,2025-05-01';
    const file = { bytes: new TextEncoder().encode(text), contentType: 'text/csv' };
    expect(await call('previewImport', id, {}, { file })).toMatchObject({
      counts: { ready: 2 },
      problems: [{ row: 4, code: 'phoneInvalid' }],
    });
    expect(await call('importGuests', id, {}, { file })).toMatchObject({ added: 2 });
    expect(await call('importGuests', id, {}, { file })).toMatchObject({ added: 0, onList: 2 });
    expect(await names()).toEqual(['Ana', 'Ben']);

    const workbook = await call('exportFile', id, {
      from: '2025-01-01',
      to: '2025-12-31',
      format: 'xlsx',
    });
    const other = await openBusiness(backend);
    await other.call('importGuests', other.id, {}, { file: workbook });
    expect(await other.names()).toEqual(['Ana', 'Ben']);
  });

  test('old visits are purged, and a person is erased with their texts', async () => {
    const { call, refusal, add, names, id } = await withPastVisits();
    const cy = await add('Cy');
    expect(await refusal('purge', id)).toBe('409 noRetention');
    expect(await call('countPurgeable', id, { days: 1 })).toEqual({ count: 2 });
    await call('updateLocation', id, { retentionDays: 1 });
    await call('purge', id);
    await expect.poll(() => names({ view: 'done' })).toEqual(['Guest', 'Guest']);

    const person = { phone: cy.phone, country: 'US' };
    expect(await call('findPerson', '', person)).toEqual({ entries: 1, live: 1 });
    expect(await call('erasePerson', '', person)).toEqual({ erased: 1 });
    expect(await call('getEntry', cy.id)).toMatchObject({
      name: 'Guest',
      phone: null,
      messages: [{ body: '' }],
    });
  });
}
