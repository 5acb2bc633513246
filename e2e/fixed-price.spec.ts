import { expect, SAMPLE_PLACE, test } from './support';
import { arrive } from './support/driving';
import { drawField, nextButton } from './support/marking';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('one total is on every screen of both sides, while the rate keeps changing', async ({
  server,
  open,
}) => {
  await server.addRates();
  let pricePerUnit = 1300;
  const showsTheTotal = async (page, landmark) => {
    await expect(landmark).toBeVisible();
    await expect(page.getByTestId('fixed-price').filter({ visible: true })).toHaveText(['₹2,600']);
  };
  const afterARateChange = async (page, landmark) => {
    await server.setRate({
      machineType: 'rotavator',
      pricePerUnit: (pricePerUnit += 111),
      minCharge: 3000,
    });
    await showsTheTotal(page, landmark);
  };
  const heading = (page, name) => page.getByRole('heading', { name });

  const driver = await open(await server.addDriver({ at: SAMPLE_PLACE }));
  const farmer = await open(await server.addFarmer());
  await farmer.getByTestId('machine-rotavator').click();
  await drawField(farmer, { acres: 2 });
  await nextButton(farmer).click();
  await showsTheTotal(farmer, farmer.getByTestId('book'));
  await farmer.getByTestId('book').click();

  await expect(heading(farmer, 'Finding a driver')).toBeVisible();
  await afterARateChange(farmer, farmer.getByRole('timer'));
  await afterARateChange(driver, button(driver, 'Accept for ₹2,600'));
  await button(driver, 'Accept for ₹2,600').click();
  await afterARateChange(farmer, heading(farmer, 'Your driver is coming'));
  await afterARateChange(driver, button(driver, 'I have arrived'));

  for (const page of [farmer, driver]) {
    await button(page, 'Price slip').click();
    await afterARateChange(page, button(page, 'Share slip'));
    await page.goBack();
  }

  await arrive(driver);
  await button(driver, 'Start work').click();
  await button(farmer, /^Driver asked for more money/).click();
  await expect(farmer.getByText('Pay only ₹2,600.')).toBeVisible();
  await button(farmer, 'Send report').click();
  await afterARateChange(farmer, farmer.getByText('Our office has your report'));

  await button(driver, 'Complete the job').click();
  await expect(driver.getByText('Collect exactly ₹2,600')).toBeVisible();
  await driver.getByRole('radio', { name: 'Cash' }).click();
  await button(driver, 'I got ₹2,600').click();
  await afterARateChange(farmer, button(farmer, 'I paid ₹2,600'));
  await afterARateChange(driver, driver.getByText('Job done'));
  await expect(driver.getByText('asked for more')).toBeHidden();

  for (const [page, role] of [
    [farmer, 'farmer'],
    [driver, 'driver'],
  ]) {
    await page.goto(`/app/${role}/history`);
    await afterARateChange(page, page.getByTestId('history-card'));
  }
});
