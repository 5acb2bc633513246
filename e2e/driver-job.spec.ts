import { expect, SAMPLE_PLACE, test } from './support';
import { acceptRequest, arrive, complete, slideTo, startWork } from './support/driving';

const unsent = (page) => page.getByRole('main').getByText(/Not sent yet/);

test('acceptance check 11: progress made in airplane mode syncs after reconnecting', async ({
  server,
  open,
}) => {
  await server.addRates();
  const farmer = await server.addFarmer();
  const page = await open(await server.addDriver({ at: SAMPLE_PLACE }));
  const { id } = await server.book(farmer, 'sprayer');
  const onServer = () => farmer.api(`GET /bookings/${id}`);
  await acceptRequest(page);
  await arrive(page);
  await startWork(page);
  await expect.poll(onServer).toMatchObject({ status: 'in_progress' });

  await page.context().setOffline(true);
  await slideTo(page, 30);
  await slideTo(page, 60);
  await expect(unsent(page)).toHaveText('Not sent yet: 30%, 60%');
  expect((await onServer()).progressPct).toBe(0);

  await page.context().setOffline(false);
  await expect.poll(onServer).toMatchObject({ progressPct: 60 });
  await expect(unsent(page)).toBeHidden();
});

test('a whole job worked while the server is down arrives once it is back', async ({
  server,
  open,
}) => {
  await server.addRates();
  const farmer = await server.addFarmer();
  const page = await open(await server.addDriver({ at: SAMPLE_PLACE }));
  const { id, total } = await server.book(farmer);
  await acceptRequest(page);

  await server.whileDown(async () => {
    await arrive(page);
    await startWork(page);
    await slideTo(page, 50);
    await complete(page, 'Cash');
    await expect(unsent(page)).toHaveText('Not sent yet: Arrived, Working, 50%, Completed');
  });

  await expect(unsent(page)).toBeHidden({ timeout: 30_000 });
  const booking = await farmer.api(`GET /bookings/${id}`);
  expect(booking).toMatchObject({ status: 'completed', paymentMethod: 'cash', total });
});
