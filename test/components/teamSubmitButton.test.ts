import i18next from 'i18next';
import { act, createElement } from 'react';
import { initReactI18next } from 'react-i18next';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';
import { TeamSubmitButton } from '@/features/team/TeamSubmitButton';
import team from '@/i18n/locales/en/team.json';

vi.mock('@/components/ui/Button', () => ({ Button: 'button' }));
vi.mock('@/components/ui/Notice', () => ({ Notice: 'aside' }));
vi.mock('@/features/sync/useIsOnline', () => ({ useIsOnline: () => false }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

test('offline, a team form waits and speaks of the team', async () => {
  await i18next.use(initReactI18next).init({ lng: 'en', resources: { en: { team } } });
  const form = await act(async () =>
    create(createElement(TeamSubmitButton, { label: 'Save', onPress: () => {} })),
  );
  expect(form.root.findByType('aside').props.message).toContain('team');
  expect(form.root.findByType('button').props.disabled).toBe(true);
});
