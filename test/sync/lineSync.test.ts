import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';
import { LineSync } from '@/features/sync/LineSync';

const { engine, useCan, warnOfJoinLimit } = vi.hoisted(() => ({
  engine: { follow: vi.fn() },
  useCan: vi.fn(() => false),
  warnOfJoinLimit: vi.fn(),
}));
vi.mock('@/features/alerts/AlertToast', () => ({ AlertToast: () => null }));
vi.mock('@/features/auth/useCan', () => ({ useCan }));
vi.mock('@/features/session/useCurrentLocation', () => ({
  useCurrentLocation: () => ({ id: 'here' }),
}));
vi.mock('@/features/sync/EngineContext', () => ({ useEngine: () => engine }));
vi.mock('@/features/sync/warnOfJoinLimit', () => ({ warnOfJoinLimit }));
vi.mock('@/store/hooks', () => ({ useAppSelector: () => 'a member' }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

test('the join limit warning follows a new role, and the line stays connected', async () => {
  const screen = await act(async () => create(createElement(LineSync)));
  useCan.mockReturnValue(true);
  await act(async () => screen.update(createElement(LineSync)));
  expect(engine.follow).toHaveBeenCalledOnce();
  engine.follow.mock.calls[0]![1]();
  expect(warnOfJoinLimit).toHaveBeenCalledWith(true);
});
