import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { currentPath, fake, phone, renderApp, restartApp, setNetwork } from '../../../test/app';

const PHONE = '9876543210';

const tap = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function askForCode() {
  await renderApp({ at: '/sign-in' });
  await type('Mobile number', '+91 98765-43210');
  await tap('Send code');
  await screen.findByText('Enter the code');
}

test("a first launch preselects the phone's language, and a tap changes it at once", async () => {
  phone.locale = 'hi-IN';
  await restartApp();
  expect(await screen.findByRole('radio', { name: 'हिन्दी' })).toBeChecked();
  await fireEventAsync.press(screen.getByRole('radio', { name: 'தமிழ்' }));
  await tap('தொடர்');
  await screen.findByLabelText('மொபைல் எண்');

  await restartApp();
  await screen.findByLabelText('மொபைல் எண்');
  expect(currentPath()).toBe('/sign-in');
});

test('a new person signs in, and the token goes to the keychain', async () => {
  await askForCode();
  await type('6-digit code', `Your code is ${fake.codeFor(PHONE)}. It works for 5 minutes.`);
  await screen.findByText('Who are you?');
  expect(phone.keychain.size).toBe(1);

  await type('Your name', ' Asha ');
  await tap('Continue');
  await waitFor(() => expect(currentPath()).toMatch(/^\/farmer/));
});

test('a number that is not a mobile number is never sent', async () => {
  await renderApp({ at: '/sign-in' });
  await type('Mobile number', '98765 432101');
  await tap('Send code');
  await screen.findByText('Enter a 10-digit Indian mobile number.');
  expect(fake.calls).toEqual([]);
});

test('a wrong code is refused and cleared', async () => {
  await askForCode();
  await type('6-digit code', fake.codeFor(PHONE) === '000000' ? '111111' : '000000');
  await screen.findByText(/That code is wrong/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code typed with no signal is kept, and works once the signal is back', async () => {
  await askForCode();
  await setNetwork(false);
  await type('6-digit code', fake.codeFor(PHONE));
  await screen.findByText(/Turn on mobile data/);
  await setNetwork(true);
  await tap('Sign in');
  await screen.findByText('Who are you?');
});
