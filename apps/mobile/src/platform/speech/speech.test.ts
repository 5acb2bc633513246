import { act, renderHookAsync } from '@testing-library/react-native';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { useSpeaker } from '.';

const VOICES = [
  { identifier: 'hi-in-x-hia-network', language: 'hi-IN' },
  { identifier: 'hi-IN-language', language: 'hi-IN' },
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  { identifier: 'en-in-x-ene-local', language: 'en-IN' },
];

beforeEach(() => {
  jest.clearAllMocks();
  getAvailableVoicesAsync.mockResolvedValue(VOICES);
});

async function startReading(language) {
  const hook = await renderHookAsync(() => useSpeaker('2600', language));
  await act(async () => hook.result.current.toggle());
  return hook;
}

test.each([
  ['hi', 'hi-IN-language'],
  ['en', 'en-in-x-ene-local'],
])('%s is read by an Indian voice that needs no signal', async (language, voice) => {
  await startReading(language);
  expect(speak).toHaveBeenCalledWith('2600', expect.objectContaining({ language, voice }));
});

test('reading ends when the voice fails, and when the screen is left', async () => {
  const { result, unmountAsync } = await startReading('hi');
  await act(async () => speak.mock.lastCall[1].onError());
  expect(result.current.isSpeaking).toBe(false);
  await act(async () => result.current.toggle());
  stop.mockClear();
  await unmountAsync();
  expect(stop).toHaveBeenCalledTimes(1);
});

test('there is no speaker without a voice for the language, or without an engine', async () => {
  expect((await renderHookAsync(() => useSpeaker('2600', 'or'))).result.current).toBeNull();
  getAvailableVoicesAsync.mockRejectedValue(new Error('No engine'));
  expect((await renderHookAsync(() => useSpeaker('2600', 'hi'))).result.current).toBeNull();
});
