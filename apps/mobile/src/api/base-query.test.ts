import { DAY, DURATIONS, SECOND } from '@farm/shared';
import { selectUser, signOut } from '@/features/session';
import { store } from '@/store';
import { api, selectConnection, serverNow } from '.';
import { fake, signInAs } from '../../test/app';
import { networkChanged } from './connection-slice';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ callInTest: build.mutation({ query: (url) => url }) }),
});
const call = (url = '/me') => store.dispatch(endpoints.callInTest.initiate(url));
const connection = () => selectConnection(store.getState());
const replyWith = (reply) => jest.spyOn(globalThis, 'fetch').mockImplementationOnce(reply);

afterEach(() => jest.useRealTimers());

test("a call carries the token and the app's language", async () => {
  const farmer = fake.addUser('farmer');
  await signInAs(farmer, 'ta');
  const sent = replyWith(fake.fetch);
  expect((await call()).data.id).toBe(farmer.user.id);
  expect(sent.mock.lastCall[0].headers.get('accept-language')).toBe('ta');
});

test("a refusal keeps the server's code and message", async () => {
  await signInAs(fake.addUser('farmer'));
  expect((await call('/nothing')).error).toMatchObject({
    kind: 'refusal',
    status: 404,
    code: 'not_found',
    message: 'We could not find that.',
  });
});

test('no reply is "unreachable" with a network, and "offline" without', async () => {
  fake.setReachable(false);
  expect((await call()).error).toEqual({ kind: 'unreachable' });
  expect(connection()).toBe('unreachable');
  fake.setReachable(true);
  await call();
  expect(connection()).toBe('online');

  fake.setReachable(false);
  store.dispatch(networkChanged(false));
  expect((await call()).error).toEqual({ kind: 'offline' });
});

test.each([200, 401, 502])("a proxy's page with status %i is not our reply", async (status) => {
  await signInAs(fake.addUser('farmer'));
  const headers = { 'content-type': 'text/html' };
  replyWith(async () => new Response('<h1>Hotel Wi-Fi</h1>', { status, headers }));
  expect((await call()).error).toEqual({ kind: 'unreachable' });
  expect(selectUser(store.getState())).not.toBeNull();
});

test('a call is given up at the time limit', async () => {
  jest.useFakeTimers();
  replyWith(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error()))),
  );
  const reply = call();
  await jest.advanceTimersByTimeAsync(DURATIONS.call);
  expect((await reply).error).toEqual({ kind: 'timeout' });
});

test("the time is the server's, whatever the phone's clock says", async () => {
  fake.advance(3 * DAY);
  await call();
  expect(Math.abs(serverNow() - fake.now())).toBeLessThan(60 * SECOND);
});

test('a reply that arrives after sign-out is not used', async () => {
  await signInAs(fake.addUser('farmer'));
  replyWith(async (request) => {
    const response = await fake.fetch(request);
    await store.dispatch(signOut());
    return response;
  });
  expect((await call()).data).toBeUndefined();
});
