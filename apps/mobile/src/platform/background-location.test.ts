import { deliverFix, device } from '../../test/device';
import { startReportingPosition, stopReportingPosition } from './background-location';

const NOTICE = { title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.useFakeTimers();
  device.position = [74.25, 18.55];
});

afterEach(async () => {
  await stopReportingPosition();
  jest.useRealTimers();
});

test('it runs as a foreground service with no distance filter, until stopped', async () => {
  await startReportingPosition(NOTICE, jest.fn());
  expect(device.service).toMatchObject({
    timeInterval: 10_000,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
  await stopReportingPosition();
  expect(device.service).toBeNull();
});

test('with no timer running, a parked phone reports each fix but not a burst', async () => {
  const onPosition = jest.fn();
  await startReportingPosition(NOTICE, onPosition);
  const reported = [];
  for (const gap of [0, 100, 9400, 10_500, -3_600_000]) {
    jest.setSystemTime(Date.now() + gap);
    await deliverFix();
    reported.push(onPosition.mock.calls.length);
  }
  expect(reported).toEqual([1, 1, 2, 3, 4]);
  expect(onPosition).toHaveBeenLastCalledWith([74.25, 18.55]);
});

test('a stop does not end a service that was started straight after it', async () => {
  await startReportingPosition(NOTICE, jest.fn());
  await Promise.all([stopReportingPosition(), startReportingPosition(NOTICE, jest.fn())]);
  expect(device.service).not.toBeNull();
});

test('a service left over from an earlier run ends itself', async () => {
  device.service = { task: 'driver-position' };
  await deliverFix();
  expect(device.service).toBeNull();
});
