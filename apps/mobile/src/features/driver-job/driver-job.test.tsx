import { SAMPLE_PLACE } from '@farm/fake-api';
import { bookableDays, placeAway, toPoint } from '@farm/shared';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { currentPath, fake, renderApp, restartApp, setNetwork } from '../../../test/app';
import { device } from '../../../test/device';
import { jobFor, onlineDriver, tap } from '../../../test/driving';

async function openJob(actions, changes) {
  const driver = onlineDriver();
  const job = await jobFor(driver, actions, changes);
  await renderApp({ as: driver, at: `/job/${job.id}` });
  await screen.findByText('Test farmer');
  const becomes = (state) => waitFor(async () => expect(await job.onServer()).toMatchObject(state));
  return { ...job, becomes };
}

const slideTo = async (percent) =>
  fireEventAsync(screen.getByLabelText('Work done'), 'slidingComplete', percent);

const geo = ([lng, lat]) => expect.stringContaining(`geo:${lat.toFixed(6)},${lng.toFixed(6)}`);

test('a job goes from Navigate to Complete, which needs cash or UPI', async () => {
  const { becomes } = await openJob(['accept']);
  await tap('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(geo(SAMPLE_PLACE));
  await becomes({ hasSetOff: true });

  device.position = SAMPLE_PLACE;
  await tap('I have arrived');
  await tap('Start work');
  await slideTo(40);
  await slideTo(20);
  await tap('Add 10%');
  await becomes({ status: 'in_progress', progressPct: 50 });

  await tap('Complete the job');
  await screen.findByText('Collect exactly ₹2,600');
  expect(screen.getByRole('button', { name: 'I got ₹2,600' })).toBeDisabled();
  await tap('UPI', 'radio');
  await tap('I got ₹2,600');
  await screen.findByText('Job done');
  await becomes({ status: 'completed', paymentMethod: 'upi', total: 2600 });
});

test('Arrived asks first when the driver is far away', async () => {
  const { becomes } = await openJob(['accept']);
  await tap('I have arrived');
  await screen.findByText(/You are [45]\.\d km from the place/);
  expect(fake.calls).not.toContain('POST /bookings/:id/arrive');
  await tap('Yes, I am here');
  await becomes({ status: 'arrived' });
});

test('Arrived asks first when the job is for another day', async () => {
  const scheduledFor = new Date(bookableDays(fake.now())[2].slots[0]).toISOString();
  await openJob(['accept'], { scheduledFor });
  device.position = SAMPLE_PLACE;
  await tap('I have arrived');
  await screen.findByText(/This job is for later/);
  await tap('Not now');
  expect(fake.calls).not.toContain('POST /bookings/:id/arrive');
});

test('a trolley navigates to the pickup, and then to the drop', async () => {
  const drop = placeAway(SAMPLE_PLACE, 0, 2000);
  const trip = { pickup: toPoint(SAMPLE_PLACE), drop: toPoint(drop) };
  await openJob(['accept'], { machineType: 'trolley', fieldPolygon: null, ...trip });
  await tap('Navigate to the pickup');
  expect(openURL).toHaveBeenLastCalledWith(geo(SAMPLE_PLACE));
  device.position = SAMPLE_PLACE;
  await tap('I have arrived');
  await tap('Navigate to the drop');
  expect(openURL).toHaveBeenLastCalledWith(geo(drop));
});

test('steps taken offline show as unsent, survive a restart, and are sent later', async () => {
  const { id, onServer, becomes } = await openJob(['accept', 'arrive']);
  await setNetwork(false);
  await tap('Start work');
  await slideTo(40);

  await restartApp(`/job/${id}`);
  await screen.findByText('Not sent yet: Working, 40%');
  expect(screen.getByTestId('job-progress')).toHaveTextContent('40%');
  expect((await onServer()).status).toBe('arrived');

  await setNetwork(true);
  await becomes({ status: 'in_progress', progressPct: 40 });
  await waitFor(() => expect(screen.queryByText(/Not sent yet/)).toBeNull());
});

test('a driver who arrived offline learns that the farmer had cancelled', async () => {
  const { id, farmer } = await openJob(['accept']);
  await setNetwork(false);
  device.position = SAMPLE_PLACE;
  await tap('I have arrived');
  await screen.findByRole('button', { name: 'Start work' });
  await act(() => fake.as(farmer, 'POST /bookings/:id/cancel', id, { reason: 'weather' }));

  await setNetwork(true);
  await waitFor(() => expect(currentPath()).toBe(`/booking/${id}`));
  await restartApp('/driver');
  await screen.findByText('This booking was cancelled.');
});

test('the driver is told when the farmer reports that work cannot go on', async () => {
  const { id, farmer } = await openJob(['accept', 'arrive']);
  await act(() => fake.as(farmer, 'POST /bookings/:id/report', id, { kind: 'problem' }));
  expect(await screen.findByText(/A problem was reported/)).toBeVisible();
});
