import { bookableDays } from '@farm/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { socket } from '@/realtime';
import { currentPath, fake, renderApp, setNetwork } from '../../../test/app';
import { deliverFix, device } from '../../../test/device';
import { farmerBooks, jobFor, NEARBY, onlineDriver, tap } from '../../../test/driving';

const ACCEPT = 'Accept for ₹2,600';
const theSwitch = () => screen.getByRole('switch', { name: 'Online' });

describe('the online switch', () => {
  test('a pending driver is stopped, and gets through once approved', async () => {
    const driver = fake.addDriver({ verifyStatus: 'pending' });
    Object.assign(device, { permission: 'granted', position: NEARBY });
    await renderApp({ as: driver, at: '/driver' });
    await tap('Online', 'switch');
    await screen.findByText(/Verification pending\. You can go online/);
    expect(theSwitch()).not.toBeChecked();

    await fake.as(fake.addUser('verifier'), 'POST /verifier/drivers/:id/approve', driver.user.id);
    await tap('Online', 'switch');
    await waitFor(() => expect(theSwitch()).toBeChecked());
    expect(driver.user.driver).toMatchObject({ online: true, lastLng: NEARBY[0] });
  });

  test('with location denied, it says why and leads to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp({ as: fake.addDriver(), at: '/driver' });
    await tap('Online', 'switch');
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(fake.calls).not.toContain('POST /drivers/me/online');
  });

  test("with the phone's location off, it says so", async () => {
    device.permission = 'granted';
    await renderApp({ as: fake.addDriver(), at: '/driver' });
    await tap('Go online');
    await screen.findByText('We cannot find where you are');
    expect(theSwitch()).not.toBeChecked();
  });

  test('a driver who took the permission away is put offline', async () => {
    const driver = fake.addDriver({ at: NEARBY });
    await renderApp({ as: driver, at: '/driver' });
    await screen.findByText('Allow location');
    await waitFor(() => expect(driver.user.driver.online).toBe(false));
  });

  test('the service runs while online, and no longer', async () => {
    await renderApp({ as: onlineDriver(), at: '/driver' });
    await waitFor(() => expect(device.service).not.toBeNull());
    await tap('Online', 'switch');
    await waitFor(() => expect(device.service).toBeNull());
  });
});

describe('pings', () => {
  test('an idle ping is two short numbers on the socket', async () => {
    const driver = onlineDriver();
    await renderApp({ as: driver, at: '/driver' });
    await waitFor(() => expect(device.service).not.toBeNull());
    const emit = jest.spyOn(socket, 'emit');
    device.position = [74.123456789, 18.987654321];
    await act(deliverFix);
    expect(JSON.stringify(emit.mock.calls)).toBe('[["ping",{"lat":18.98765,"lng":74.12346}]]');
    expect(driver.user.driver.lastLat).toBe(18.98765);
    emit.mockRestore();
  });

  test('with the socket down they go over HTTPS, and a new request still rings', async () => {
    await renderApp({ as: onlineDriver(), at: '/driver' });
    await screen.findByText('No requests yet');
    await waitFor(() => expect(device.service).not.toBeNull());
    await act(async () => socket.disconnect());
    const { id } = await farmerBooks();
    await act(deliverFix);
    expect(fake.calls).toContain('POST /drivers/me/ping');
    await waitFor(() => expect(device.tray.has(id)).toBe(true));
  });

  test('they go on for a job after the driver has gone offline', async () => {
    const driver = onlineDriver();
    const { id } = await jobFor(driver);
    await fake.as(driver, 'POST /drivers/me/online', '', { online: false });
    await renderApp({ as: driver, at: '/driver' });
    await waitFor(() => expect(device.service).not.toBeNull());
    const emit = jest.spyOn(socket, 'emit');
    await act(deliverFix);
    expect(emit).toHaveBeenCalledWith('ping', expect.objectContaining({ bookingId: id }));
    emit.mockRestore();
  });
});

describe('requests', () => {
  async function withRequest() {
    const driver = onlineDriver();
    await renderApp({ as: driver, at: '/driver' });
    await screen.findByText('No requests yet');
    const rival = fake.addDriver({ at: NEARBY });
    const job = await act(() => farmerBooks());
    await screen.findByRole('button', { name: ACCEPT });
    return { ...job, driver, rival };
  }

  test('one shows its facts, and Accept opens the job', async () => {
    const { id, driver, onServer } = await withRequest();
    for (const fact of [
      'Rotavator',
      '2.0 acres',
      '5.0 km away',
      'Pimpalgaon, Pune',
      'About 2 hours of work',
    ]) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
    await tap(ACCEPT);
    await waitFor(() => expect(currentPath()).toBe(`/job/${id}`));
    expect(await onServer()).toMatchObject({ status: 'accepted', driverId: driver.user.id });
  });

  test('Decline removes it for good', async () => {
    const { driver } = await withRequest();
    await tap('Decline');
    await screen.findByText('No requests yet');
    expect(await fake.as(driver, 'GET /drivers/me/requests')).toEqual([]);
  });

  test('one that another driver takes stays in place for a moment, marked as gone', async () => {
    const { id, rival } = await withRequest();
    await act(() => fake.as(rival, 'POST /bookings/:id/accept', id));
    await screen.findByText('Already taken, or no longer needed.');
    expect(screen.getByRole('button', { name: ACCEPT })).toBeDisabled();
    expect(device.tray.has(id)).toBe(false);
  });

  test('the slower of two drivers is told "already taken"', async () => {
    const { id, rival } = await withRequest();
    await act(async () => socket.disconnect());
    await fake.as(rival, 'POST /bookings/:id/accept', id);
    await tap(ACCEPT);
    await screen.findByText('Already taken. Another driver accepted this job.');
    await screen.findByText('No requests yet');
  });

  test('a winner whose reply is lost reaches the job, and is never told "already taken"', async () => {
    const { id } = await withRequest();
    fake.loseNextReply('POST /bookings/:id/accept');
    await tap(ACCEPT);
    await waitFor(() => expect(currentPath()).toBe(`/job/${id}`));
    expect(screen.queryByText(/already taken/i, { includeHiddenElements: true })).toBeNull();
  });

  test('an Accept that never arrived can be retried', async () => {
    const { id } = await withRequest();
    const once = jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('failed'));
    await tap(ACCEPT);
    await screen.findByText(/may already be yours/);
    once.mockRestore();
    await tap('Retry');
    await waitFor(() => expect(currentPath()).toBe(`/job/${id}`));
  });

  test('Accept is blocked in airplane mode', async () => {
    await withRequest();
    await setNetwork(false);
    expect(screen.getByRole('button', { name: ACCEPT })).toBeDisabled();
  });
});

test('My jobs lists accepted work by day, with totals', async () => {
  const driver = onlineDriver();
  const [, tomorrow, later] = bookableDays(fake.now());
  for (const slot of [later.slots[0], tomorrow.slots[2], tomorrow.slots[0]]) {
    await jobFor(driver, ['accept'], { scheduledFor: new Date(slot).toISOString() });
  }
  await renderApp({ as: driver, at: '/driver/jobs' });
  const totals = await screen.findAllByText(/^\d jobs? · /);
  expect(totals).toHaveLength(2);
  expect(totals[0]).toHaveTextContent('2 jobs · ₹5,200');
  expect(totals[1]).toHaveTextContent('1 job · ₹2,600');
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});
