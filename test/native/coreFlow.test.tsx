import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { createServices } from '@/services/createServices';
import { fill, launch, PASSWORD, press, user } from './app';
import { startServerProcess, type ServerProcess } from './serverProcess';

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

test('an owner signs up, opens a line, serves a guest who replies Y, and shares an export', async () => {
  launch(createServices(server.url));

  await press('Create an account');
  await fill('Business name', 'Juniper Kitchen');
  await fill('Email', 'owner@example.com');
  await fill('Password', PASSWORD);
  await press('Create account');
  await press('Create location');
  await screen.findByText('No one waiting — add a guest or share your check-in link');

  await press('Add guest');
  await fill('Mobile number', '(202) 555-0123');
  await fill('Name', 'Ana');
  await press('Save');
  await screen.findByLabelText('Position 1');

  await press('Notify Ana');
  await waitFor(async () => {
    expect((await server.sentTexts()).at(-1)).toMatchObject({ kind: 'ready', to: '+12025550123' });
  });
  await act(() => server.reply('+12025550123', 'Y'));
  await screen.findByText('Confirmed');

  await press('Open Ana');
  await screen.findByText('Y');
  await press('Serve');
  await press('Back');
  await press('Served/Cancelled');
  await screen.findByRole('button', { name: 'Restore Ana' });

  // A screen reader offers what a swipe does as actions on the row.
  fireEvent(screen.getByRole('button', { name: 'Open Ana' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'restore' },
  });
  await screen.findByRole('tab', { name: 'Waiting 1' });

  const write = jest.spyOn(File.prototype, 'write');
  act(() => router.push('/export'));
  await user.press(await screen.findByRole('radio', { name: /^CSV/ }));
  await press('Export');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\/cache\/.*juniper-kitchen-guests-.*\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  const [bytes] = write.mock.calls.find(([content]) => typeof content !== 'string')!;
  expect(Buffer.from(bytes).toString()).toMatch(
    /^\ufeffName,Phone,.*\r\nAna,'\+12025550123,.*\r\n$/,
  );
});
