import { LIMITS } from '@farm/shared';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { currentPath, fake, renderApp, restartApp, setNetwork } from '../../../test/app';
import { device } from '../../../test/device';
import { tap } from '../../../test/driving';

const SEND = 'Send for checking';
const LICENCE = { name: 'licence.pdf', mimeType: 'application/pdf', content: '%PDF-1.4' };

const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function fillIn() {
  const driver = fake.addUser('driver');
  await renderApp({ as: driver });
  await type('Your village', ' शिरूर ');
  await tap('Trolley', 'checkbox');
  await tap('Tractor', 'checkbox');
  await type('Vehicle number', '22 BH 1234 AB');
  await type('Licence number', 'RJ-13/DLC/12/123456');
  return driver;
}

test('what was entered outlasts a failed sending and a restart, and is sent as typed', async () => {
  const { user } = await fillIn();
  device.picked = LICENCE;
  await tap('Choose a file');
  await screen.findByText('Licence added');
  await setNetwork(false);
  await tap(SEND);
  await screen.findByText(/You are offline\. Turn on/);

  await restartApp();
  await setNetwork(true);
  await tap(SEND);
  await screen.findByText('Verification pending');
  expect(user.driver).toMatchObject({
    village: 'शिरूर',
    machineTypes: ['tractor', 'trolley'],
    vehicleReg: '22 BH 1234 AB',
    licenceNo: 'RJ-13/DLC/12/123456',
  });
  expect(device.files.size).toBe(0);
});

test('nothing is sent without a licence, or with one over the limit', async () => {
  await fillIn();
  await tap(SEND);
  await screen.findByText('Check: Licence photo or PDF');
  device.picked = { ...LICENCE, content: new Uint8Array(LIMITS.licenceBytes + 1) };
  await tap('Choose a file');
  await screen.findByText('That is too big. The limit is 8 MB.');
  await tap(SEND);
  expect(fake.calls).not.toContain('POST /drivers/me');
});

test('a rejected driver reads the reason, corrects one field and is pending again', async () => {
  const driver = fake.addDriver({ verifyStatus: 'pending' });
  const route = 'POST /verifier/drivers/:id/reject';
  await fake.as(fake.addUser('verifier'), route, driver.user.id, { reason: 'Wrong number' });
  await renderApp({ as: driver });
  await screen.findByText('Wrong number');
  await tap('Fix and send again');
  await type('Licence number', 'MH12 20110099999');
  await tap(SEND);
  await waitFor(() => expect(currentPath()).toBe('/driver'));
  await screen.findByText('Verification pending');
  expect(driver.user.driver).toMatchObject({
    licenceNo: 'MH12 20110099999',
    vehicleReg: 'MH 12 AB 1234',
  });
});
