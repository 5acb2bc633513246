import { DURATIONS, HOUR } from '@farm/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { store } from '@/store';
import { currentPath, fake, restartApp } from '../../../test/app';
import { interceptCalls, openWithDraft, ROTAVATOR_RATE, tap } from '../../../test/drafts';
import { draftEdited, selectDraft } from './draft-slice';

const BOOK = 'Book for ₹2,600';
const UNANSWERED = 'We do not know yet if this was booked';

const bookingsOf = (farmer) => fake.as(farmer, 'GET /bookings');
const bookingOpens = () => waitFor(() => expect(currentPath()).toMatch(/^\/booking\//));
const refusal = (status, code) => Response.json({ code, message: code, params: {} }, { status });

/** Every Book reaches the server, and is answered with `reply()` until the result is called. */
function spoilReplies(reply) {
  let isSpoiling = true;
  interceptCalls(async (request, send) => {
    const real = await send(request);
    return isSpoiling && request.method === 'POST' ? reply() : real;
  });
  return () => (isSpoiling = false);
}

beforeEach(() => fake.setRate(ROTAVATOR_RATE));

test('a double tap sends one Book, whose key is on disk first, and the draft is then cleared', async () => {
  const sent = [];
  interceptCalls(async (request, send) => {
    const key = request.headers.get('idempotency-key');
    if (key) sent.push({ key, disk: await AsyncStorage.getItem('state:draft') });
    return send(request);
  });
  const farmer = await openWithDraft({ note: ' By the well ' });
  const button = await screen.findByRole('button', { name: BOOK });
  await act(() => Promise.all([fireEventAsync.press(button), fireEventAsync.press(button)]));
  await bookingOpens();

  expect(sent).toHaveLength(1);
  expect(sent[0].disk).toContain(sent[0].key);
  expect(await bookingsOf(farmer)).toMatchObject([{ total: 2600, note: 'By the well' }]);
  expect(selectDraft(store.getState()).corners).toEqual([]);
});

test('a lost reply is settled by itself, at the first price', async () => {
  const farmer = await openWithDraft();
  fake.loseNextReply('POST /bookings');
  await tap(BOOK);
  await waitFor(async () => expect(await bookingsOf(farmer)).toHaveLength(1));
  fake.setRate({ ...ROTAVATOR_RATE, pricePerUnit: 1500 });
  await bookingOpens();
  expect(await bookingsOf(farmer)).toMatchObject([{ total: 2600 }]);
});

test.each([
  [500, 'server_error'],
  [429, 'too_many_requests'],
])('a %d holds the draft until a restart settles the Book', async (status, code) => {
  const mend = spoilReplies(() => refusal(status, code));
  const farmer = await openWithDraft();
  await tap(BOOK);
  await screen.findByText(UNANSWERED);

  await act(async () => store.dispatch(draftEdited({ machineType: 'plough' })));
  expect(selectDraft(store.getState()).machineType).toBe('rotavator');

  mend();
  await restartApp('/farmer');
  await bookingOpens();
  expect(await bookingsOf(farmer)).toHaveLength(1);
});

test('an old unanswered Book is sent again only on a tap', async () => {
  const mend = spoilReplies(() => refusal(503, 'unavailable'));
  const farmer = await openWithDraft();
  await tap(BOOK);
  await screen.findByText(UNANSWERED);
  mend();
  const later = Date.now() + DURATIONS.search + HOUR;
  const started = performance.now();
  const clock = jest.spyOn(Date, 'now');
  clock.mockImplementation(() => later + Math.round(performance.now() - started));

  await restartApp('/farmer');
  await fireEventAsync.press(await screen.findByTestId('machine-plough'));
  await screen.findByRole('button', { name: 'Retry for ₹2,600' });
  expect(fake.calls.filter((call) => call === 'POST /bookings')).toHaveLength(1);

  await tap('Retry for ₹2,600');
  await bookingOpens();
  expect(await bookingsOf(farmer)).toHaveLength(1);
  clock.mockRestore();
});

test('nothing is sent when the key cannot be saved', async () => {
  await openWithDraft();
  await screen.findByRole('button', { name: BOOK });
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('disk full'));
  await tap(BOOK);
  await screen.findByText(/Free some space/);
  AsyncStorage.multiSet.mockImplementation(write);
  expect(fake.calls).not.toContain('POST /bookings');
});

test("a refusal shows the server's words and frees the draft", async () => {
  interceptCalls((request, send) =>
    request.method === 'POST' ? refusal(409, 'too_many_searching') : send(request),
  );
  await openWithDraft();
  await tap(BOOK);
  await screen.findByText('too_many_searching');
  await tap('Tomorrow');
  expect(screen.getByRole('button', { name: 'Tomorrow' })).toBeSelected();
  expect(screen.queryByText('too_many_searching')).toBeNull();
});
