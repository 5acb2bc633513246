import { SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { placeAway } from '@farm/shared';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { fake } from './app';
import { device } from './device';

export const NEARBY = placeAway(SAMPLE_PLACE, 90, 5000);

export const tap = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

/** An approved driver who is online 5 km from the field, with location allowed on this phone. */
export function onlineDriver() {
  Object.assign(device, { permission: 'granted', position: NEARBY });
  return fake.addDriver({ at: NEARBY });
}

/** A new farmer books two acres for ₹2,600. */
export async function farmerBooks(changes = {}) {
  const farmer = fake.addUser('farmer');
  const body = {
    machineType: 'rotavator',
    fieldPolygon: squareField(2),
    village: 'Pimpalgaon',
    expectedTotal: 2600,
    ...changes,
  };
  fake.setRate({ machineType: body.machineType, pricePerUnit: 1300, minCharge: 700 });
  const { id } = await fake.as(farmer, 'POST /bookings', '', body);
  return { id, farmer, onServer: () => fake.as(farmer, 'GET /bookings/:id', id) };
}

/** A booking that the driver has taken through these steps. */
export async function jobFor(driver, actions = ['accept'], changes = {}) {
  const job = await farmerBooks(changes);
  for (const action of actions) await fake.as(driver, `POST /bookings/:id/${action}`, job.id);
  return job;
}
