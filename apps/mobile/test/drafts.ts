import { squareField } from '@farm/fake-api';
import { distinctCorners } from '@farm/shared';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { draftEdited } from '@/features/draft';
import { store } from '@/store';
import { fake, renderApp, signInAs } from './app';

export const ROTAVATOR_RATE = { machineType: 'rotavator', pricePerUnit: 1300, minCharge: 700 };

export const cornersOf = (acres, centre) =>
  distinctCorners(squareField(acres, centre).coordinates[0]);

export const tap = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

/** Opens the app for a new farmer, who has drawn two acres for a rotavator unless said otherwise. */
export async function openWithDraft(edit = {}, at = '/quote') {
  const farmer = fake.addUser('farmer');
  await signInAs(farmer);
  store.dispatch(draftEdited({ machineType: 'rotavator', corners: cornersOf(2), ...edit }));
  await renderApp({ at });
  return farmer;
}

/** Puts `intercept(request, send)` in front of the fake API, until the test ends. */
export function interceptCalls(intercept) {
  const send = fake.fetch;
  fake.fetch = (input, init) => intercept(new Request(input, init), send);
}
