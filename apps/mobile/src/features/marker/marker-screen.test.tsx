import { SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { placeAway } from '@farm/shared';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { draftEdited } from '@/features/draft';
import { fieldSaved } from '@/features/saved-fields/fields-slice';
import { store } from '@/store';
import { fake, renderApp, restartApp, signInAs } from '../../../test/app';
import { device } from '../../../test/device';
import { layOutMap, shapesDrawn, tapMap } from '../../../test/map';

jest.mock('@/features/map/use-map-token', () => ({ useMapToken: () => 'pk.test' }));

const CORNERS = squareField(2).coordinates[0].slice(0, 4);

async function openMarker({ at = SAMPLE_PLACE, before = [] } = {}) {
  Object.assign(device, { permission: at ? 'granted' : 'denied', position: at });
  fake.setRate({ machineType: 'tractor', pricePerUnit: 900, minCharge: 500 });
  await signInAs(fake.addUser('farmer'));
  for (const action of before) store.dispatch(action);
  await renderApp({ at: '/mark' });
  await layOutMap();
}

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

/** The test's map never moves by itself. */
async function restOn(center) {
  const payload = { properties: { center, zoom: 17 } };
  await fireEventAsync(screen.getByTestId('map'), 'cameraChanged', { nativeEvent: { payload } });
}

it('prices a field as it is drawn, and keeps it when the app is killed', async () => {
  await openMarker();
  await restOn(SAMPLE_PLACE);
  for (const corner of CORNERS.slice(0, 3)) await tapMap(corner);
  expect(await screen.findByText('Next · ₹900')).toBeOnTheScreen();
  await tapMap(CORNERS[3]);
  expect(screen.getByText('Next · ₹1,800')).toBeOnTheScreen();

  await restartApp('/mark');
  await layOutMap();
  expect(shapesDrawn('corner')).toEqual(CORNERS);
  await press('Next · ₹1,800');
  expect(await screen.findByText('Book for ₹1,800')).toBeOnTheScreen();
});

it('says before any corner that no driver is online', async () => {
  await openMarker();
  await restOn(SAMPLE_PLACE);
  expect(await screen.findByText(/No driver with this machine/)).toBeOnTheScreen();
});

it.each([
  ['no rate', SAMPLE_PLACE, /no rate in this district/],
  ['no service', [70, 15], /no service at this place/],
])('says %s before the farmer draws, and does not go on after', async (_, at, message) => {
  await openMarker({ at, before: [draftEdited({ machineType: 'harvester' })] });
  await restOn(at);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  for (const bearing of [0, 90, 180]) await tapMap(placeAway(at, bearing, 60));
  expect(await screen.findByTestId('marked-quantity')).toBeOnTheScreen();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByTestId('marker-next')).toBeDisabled();
});

it('marks nothing while the map shows all of India, and offers the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openMarker({ at: null });
  await tapMap(SAMPLE_PLACE);
  expect(shapesDrawn('corner')).toEqual([]);
  await press('Mark where I stand');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

it('takes a saved field in one tap, with a village name that can be changed', async () => {
  const field = { name: 'By the well', corners: CORNERS, village: 'Patil Wasti', region: null };
  await openMarker({ before: [fieldSaved(field)] });
  await press('By the well');
  expect(await screen.findByText('Next · ₹1,800')).toBeOnTheScreen();
  await press(/^Patil Wasti, Pune/);
  await fireEventAsync.changeText(await screen.findByLabelText('Village'), 'Mala');
  await press('Done');
  expect(screen.getByText('Mala, Pune')).toBeOnTheScreen();
});
