import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren } from 'react';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

configure({ asyncUtilTimeout: 20_000 });
// Clean-up timers of several minutes, the cache's and a shared file's, would keep Jest from exiting.
const { setTimeout: startTimer } = globalThis;
Object.assign(globalThis, {
  setTimeout: (callback: () => void, delay = 0, ...args: []) => {
    const timer = startTimer(callback, delay, ...args);
    return delay > 60_000 ? timer.unref() : timer;
  },
});

export const PASSWORD = 'correct horse battery';

export const user = userEvent.setup();

/** renderRouter would switch to fake timers, which a real server cannot follow. */
export function launch(services: Services, wrapper?: ComponentType<PropsWithChildren>) {
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app')} location="/" wrapper={wrapper} />
    </ServicesContext>,
  );
}

export async function press(name: string) {
  await user.press(await screen.findByRole(/button|link|tab/, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function signIn(email: string) {
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
}
