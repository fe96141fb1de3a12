import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { device } from '../platform/device.ts';
import { nodeFetch, startServer } from '../testing/server.ts';
import { App } from './App.tsx';

const patience = { timeout: 30_000 };
const network = { isUp: true };
const timers = [];
let server;

beforeAll(async () => {
  server = await startServer();
  globalThis.fetch = (...request) =>
    network.isUp ? nodeFetch(...request) : Promise.reject(new TypeError('Network request failed'));
  // The engine retries for ever, which would keep Jest from ending.
  const after = device.after.bind(device);
  device.after = (ms, run) => timers[timers.push(after(ms, run)) - 1];
});

afterAll(async () => {
  for (const cancel of timers) cancel();
  await server.stop();
});

const sees = (text) => screen.findAllByText(text, undefined, patience);
const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name }, patience)).at(-1));
async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await fireEvent.changeText(await screen.findByLabelText(label, undefined, patience), text);
  }
}

test('a new owner registers, clocks in offline, restarts, syncs and opens every main screen', async () => {
  const app = await render(<App />);
  await press('English');
  await press('Create an organisation');
  await fill({
    'Server address': server.url,
    'Your name': 'Olga',
    'E-mail address': 'olga@example.com',
    Password: 'correct horse battery',
    'Organisation’s name': 'Putki Oy',
  });
  await press('Create an organisation');
  await sees('Get started');

  network.isUp = false;
  await press('Clock in');
  await sees('Pending sync');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled(), patience);
  const [[reminder]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(reminder.content.title).toBe('Did you forget to clock out?');
  expect((reminder.trigger.date - Date.now()) / 3_600_000).toBeCloseTo(16, 0);

  await app.unmount();
  await render(<App />);
  await sees(/^At work since/);
  await press('Pending sync');
  await sees('1 change is waiting');
  network.isUp = true;
  await press('Sync now');
  await sees('Everything is sent');

  await press('Timesheet');
  await sees('Running');
  await press('Add entry');
  await fill({ Date: '5.1.2026', Start: '7', End: '1830', 'Break (min)': '30' });
  await sees(/^Worked 11.0/);
  await press('Save');

  const screens = {
    Approvals: 'Nothing to approve',
    Reports: 'Download PDF',
    Team: 'No employees yet',
    Customers: 'No customers yet',
    Absences: 'No absences yet',
    Notifications: 'No notifications yet',
    Settings: 'Work types',
  };
  for (const [place, proof] of Object.entries(screens)) {
    await press('More');
    await press(place);
    expect(await sees(proof)).not.toHaveLength(0);
  }
});
