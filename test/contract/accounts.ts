import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from '../support';
import { clientOf, listen, openBusiness, tokenOf } from './backends';

export function accountsContract(backend) {
  test('sign-ins begin with the password, and end on request or with a new password', async () => {
    const { call, refusal, nobody, login } = await openBusiness(backend);
    const signIn = async (password) =>
      clientOf(backend, (await nobody.call('signIn', '', { ...login, password })).token);
    expect(await nobody.refusal('signUp', '', { ...login, businessName: 'B' })).toBe(
      '409 emailTaken',
    );
    expect(await nobody.refusal('signIn', '', { ...login, password: 'no' })).toBe(
      '401 wrongCredentials',
    );

    const second = await signIn(PASSWORD);
    await call('changePassword', '', { currentPassword: PASSWORD, password: 'a new password' });
    expect(await second.refusal('getProfile')).toBe('401 signedOut');
    const third = await signIn('a new password');
    await third.call('signOut');
    expect(await third.refusal('getProfile')).toBe('401 signedOut');
    expect((await call('getProfile')).member).toMatchObject({ email: login.email, role: 'owner' });
    await call('signOutEverywhere');
    expect(await refusal('getProfile')).toBe('401 signedOut');
  });

  test.each([
    ['requestSignInLink', '409 linkMailNotSetUp'],
    ['requestPasswordReset', '409 linkMailNotSetUp'],
    ['checkMailedLink', '400 mailedLinkWrong'],
    ['signInWithLink', '400 mailedLinkWrong'],
    ['resetPassword', '400 mailedLinkWrong'],
    ['signInWithCode', '400 signInCodeWrong'],
  ])('without mail, %s answers %s', async (route, expected) => {
    const input = {
      email: uniqueEmail(),
      token: 'x',
      purpose: 'reset',
      code: 'ACDEFGHJ',
      password: PASSWORD,
    };
    expect(await clientOf(backend).refusal(route, '', input)).toBe(expected);
  });

  test('a business is renamed, and deleted only by its name', async () => {
    const { call, refusal, nobody, login } = await openBusiness(backend);
    await call('updateAccount', '', { name: 'Café' });
    expect((await call('getProfile')).account.name).toBe('Café');
    expect(await refusal('deleteAccount', '', { ...login, confirmation: 'Juniper' })).toBe(
      '400 notBusinessName',
    );
    await call('deleteAccount', '', { ...login, confirmation: 'cafe' });
    expect(await refusal('getProfile')).toBe('401 signedOut');
    expect(await nobody.refusal('signIn', '', login)).toBe('401 wrongCredentials');
  });

  test('an invite works once, by its link', async () => {
    const { call, refusal, nobody, id } = await openBusiness(backend);
    const input = { email: uniqueEmail('host'), role: 'host', locationIds: [id] };
    const invite = await call('inviteMember', '', input);
    expect([invite.mail, (await call('resendInvite', invite.id)).mail]).toEqual([
      'notSetUp',
      'notSetUp',
    ]);
    expect(await refusal('inviteMember', '', input)).toBe('409 alreadyInvited');
    expect((await call('listTeam')).members).toMatchObject([
      { invite: { isExpired: false } },
      { invite: null },
    ]);

    const token = tokenOf(await call('createInviteLink', invite.id));
    expect(await nobody.call('previewInvite', '', { token })).toEqual({
      businessName: 'Juniper',
      email: input.email,
      role: 'host',
      locationNames: ['Main Street'],
    });
    await nobody.call('acceptInvite', '', { token, password: PASSWORD });
    expect(await nobody.refusal('previewInvite', '', { token })).toBe('409 inviteUsed');
    expect(await refusal('createInviteLink', invite.id)).toBe('409 inviteAccepted');
  });

  test('roles and accounts are kept apart, and a removed member is cut off', async () => {
    const { call, refusal, hire, add, id } = await openBusiness(backend);
    const [host, stranger, ana] = await Promise.all([
      hire('host'),
      openBusiness(backend),
      add('Ana'),
    ]);
    expect(await stranger.refusal('listEntries', id)).toBe('404 notFound');
    expect(await stranger.refusal('getEntry', ana.id)).toBe('404 entryNotFound');
    expect(await stranger.refusal('addEntry', stranger.id, { id: ana.id, noPhone: true })).toBe(
      '409 idTaken',
    );
    expect(await host.refusal('actOnEntry', ana.id, { action: 'anonymize' })).toBe('403 forbidden');
    expect(await host.refusal('updateLocation', id, { cap: 5 })).toBe('403 forbidden');

    expect(await refusal('updateMember', host.id, { locationIds: [randomUUID()] })).toBe(
      '400 locationUnknown',
    );
    await call('updateMember', host.id, { role: 'manager' });
    expect((await host.call('updateLocation', id, { cap: 5 })).cap).toBe(5);
    expect(await host.refusal('updateLocation', id, { retentionDays: 1 })).toBe('403 forbidden');

    const [hosts, strangers] = [
      listen(backend, host.token, id),
      listen(backend, stranger.token, id),
    ];
    await expect.poll(() => [hosts.state, strangers.state]).toEqual(['connected', 'dropped']);
    await call('removeMember', host.id);
    await expect.poll(() => hosts.state).toBe('dropped');
    expect(await host.refusal('listEntries', id)).toBe('401 signedOut');
    expect(await refusal('removeMember', (await call('getProfile')).member.id)).toBe(
      '409 lastOwner',
    );
  });

  test('one person switches between businesses with their password', async () => {
    const [own, other] = await Promise.all([openBusiness(backend), openBusiness(backend)]);
    await other.hire('host', own.login.email);
    const { memberships } = await own.call('listMemberships');
    expect(memberships.map(({ role }) => role)).toEqual(['host', 'owner']);
    const { memberId } = memberships[0];
    expect(await own.refusal('switchBusiness', '', { memberId, password: 'no' })).toBe(
      '400 notYourPassword',
    );
    const { token } = await own.call('switchBusiness', '', { memberId, password: PASSWORD });
    expect((await clientOf(backend, token).call('listLocations')).locations).toEqual([
      other.location,
    ]);
  });
}
