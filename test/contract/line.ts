import { plusDays, plusMinutes } from '@turnlark/rules/time';
import { expect, test } from 'vitest';
import { uniquePhone } from '../support';
import { listen, openBusiness } from './backends';

export function lineContract(backend) {
  test('a guest is added, edited, served and remembered', async () => {
    const { call, add, act, names, id } = await openBusiness(backend);
    const ana = await add('Ana');
    expect(await add('Ben')).toMatchObject({ position: 2, ticket: 2, quotedMin: 10 });
    await call('editEntry', ana.id, { name: 'Anna' });
    await act(ana, 'serve');
    expect(await names()).toEqual(['Ben']);
    expect(await names({ view: 'done', search: 'ann' })).toEqual(['Anna']);
    expect(await names({ view: 'done', search: 'ben' })).toEqual([]);
    const { history } = await call('getEntry', ana.id);
    expect(history.map(({ action }) => action)).toEqual(['add', 'edit', 'serve']);
    expect(await call('getPrefill', id, { phone: ana.phone })).toMatchObject({
      name: 'Anna',
      visitCount: 1,
    });
    expect(await call('getPrefill', id, { phone: uniquePhone() })).toBeNull();
    await expect(act(ana, 'cancel')).rejects.toMatchObject({
      status: 409,
      entry: { status: 'served' },
    });
  });

  test('bad input is refused in words, and a repeated write happens once', async () => {
    const { call, refusal, names, token, id } = await openBusiness(backend);
    const { status, body } = await backend.transport({
      route: 'addEntry',
      id,
      token,
      input: { phone: '12' },
    });
    expect([status, body.error.message]).toEqual([400, 'Check the highlighted fields.']);
    expect(body.error.fields.phone).toContain('Enter a mobile number');
    expect(await refusal('listEntries', id, { view: 'done', cursor: 'x' })).toBe(
      '400 cursorInvalid',
    );

    const [ana, key] = [{ name: 'Ana', noPhone: true }, { idempotencyKey: 'first' }];
    expect(await call('addEntry', id, ana, key)).toMatchObject({ position: 1 });
    expect(await call('addEntry', id, ana, key)).toMatchObject({ position: 1 });
    expect(await refusal('addEntry', id, { ...ana, name: 'Ben' }, key)).toBe('409 keyReused');
    expect(await names()).toEqual(['Ana']);
  });

  test('a shift has moves, draws, bulk actions and an end, and devices hear each in order', async () => {
    const { call, add, names, token, id } = await openBusiness(backend);
    const { events } = listen(backend, token, id);
    await expect.poll(() => events[0]?.name).toBe('heartbeat');
    const ana = await add('Ana', { noPhone: true });
    const ben = await add('Ben', { noPhone: true, partySize: 9 });
    await call('moveEntry', ben.id, { afterId: null });
    expect(await names()).toEqual(['Ben', 'Ana']);
    const drawn = await call('draw', id, { count: 2, seed: 'x', maxPartySize: 4 });
    expect(drawn).toMatchObject({ poolSize: 1, entries: [{ name: 'Ana', position: 2 }] });
    expect((await call('listDraws', id)).draws).toMatchObject([
      { count: 2, winners: [{ name: 'Ana' }] },
    ]);
    const bulk = { action: 'serve', entryIds: [ana.id, id] };
    expect(await call('actInBulk', id, bulk)).toMatchObject({ done: 1, skipped: 1 });
    expect(await call('endDay', id)).toMatchObject({ done: 1, revision: 6 });

    const heard = () =>
      events.flatMap(({ name, payload }) =>
        name.startsWith('entry') ? `${payload.revision} ${name}` : [],
      );
    await expect
      .poll(heard)
      .toEqual([
        '1 entry.created',
        '2 entry.created',
        '3 entry.reordered',
        '4 entry.updated',
        '5 entry.updated',
        '6 entry.updated',
      ]);
    await call('setCheckInState', id, { checkInState: 'paused' });
    await expect.poll(() => events.map(({ name }) => name)).toContain('location.updated');
  });

  test('a booking is listed on its local day, and goes to the top when due', async () => {
    const { call, add, names, id } = await openBusiness(backend);
    const now = new Date().toISOString();
    const day = plusDays(now, 5);
    await add('Ana');
    await add('Late', { appointmentAt: `${day}T23:30` });
    await add('Soon', { appointmentAt: plusMinutes(now, 15.01) });
    expect((await call('listAppointments', id, { day })).entries).toMatchObject([{ name: 'Late' }]);
    await expect.poll(names).toEqual(['Soon', 'Ana']);
  });

  test('texts are delivered, replies act, and STOP holds for the next visit', async () => {
    const { call, refusal, add, act, id } = await openBusiness(backend);
    const ana = await add('Ana');
    await act(ana, 'notify');
    await backend.replyAsGuest(ana.phone, 'Y');
    await call('sendMessage', ana.id, { body: 'See you, {name}' });
    await expect
      .poll(() => call('getEntry', ana.id))
      .toMatchObject({
        status: 'confirmed',
        messages: [
          { kind: 'join', status: 'delivered', body: expect.stringContaining(ana.guestUrl) },
          { kind: 'ready', status: 'delivered' },
          { body: 'Y', status: 'received' },
          { body: 'See you, Ana', status: 'delivered' },
        ],
      });
    const [join] = (await call('getEntry', ana.id)).messages;
    expect(await refusal('retryMessage', join.id)).toBe('409 nothingToRetry');
    expect(await refusal('retryLastMessage', ana.id)).toBe('409 nothingToRetry');

    await backend.replyAsGuest(ana.phone, 'STOP');
    const again = await add('Ana again', { phone: ana.phone });
    expect(again).toMatchObject({ optedOut: true, lastMessageStatus: 'failed' });
    const entryIds = [ana.id, (await add('Ben')).id];
    expect(await call('messageGuests', id, { entryIds, body: 'Hi' })).toMatchObject({
      done: 1,
      skips: [{ code: 'optedOut' }],
    });
    expect((await call('getTexting', id)).connected.sms).toBe(true);
    expect(await call('sendTestText', id, { phone: ana.phone })).toEqual({
      status: 'failed',
      failure: 'optedOut',
    });
  });

  test('a guest who moves up is told that they are getting close', async () => {
    const { call, add, act } = await openBusiness(backend, { gettingClosePosition: 1 });
    const [ana, ben] = [await add('Ana'), await add('Ben')];
    await act(ana, 'serve');
    expect((await call('getEntry', ben.id)).messages.map(({ kind }) => kind)).toEqual([
      'join',
      'close',
    ]);
  });
}
