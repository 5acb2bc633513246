import { openURL } from 'expo-linking';
import { isAvailableAsync, requestReview } from 'expo-store-review';
import { Share } from 'react-native';
import { dial, navigateTo } from './links';
import { shareText } from './share-text';
import { askForStoreReview } from './store-review';

jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

test('the dialler gets the country code, and the maps app gets latitude first', async () => {
  await dial('9876543210');
  await navigateTo([74.25, 18.55]);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+919876543210',
    'geo:18.550000,74.250000?q=18.550000,74.250000',
  ]);
});

test('a phone with no app for a link says so', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await navigateTo([74.25, 18.55])).toBe(false);
});

test("text goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await shareText('₹2,600')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: '₹2,600' });
});

test('a review is asked for only where there is a store, whose failure is silent', async () => {
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  requestReview.mockRejectedValue(new Error('Not from a store'));
  await askForStoreReview();
  await askForStoreReview();
  expect(requestReview).toHaveBeenCalledTimes(1);
});
