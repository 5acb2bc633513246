import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { Button, QueryView, Text, TextField, toast } from '.';
import { renderPart } from '../../test/app';

test('a name in another script gets its own font, which loads only then', async () => {
  const loaded = () => loadAsync.mock.calls.map(([family]) => family);
  expect(loaded()).not.toContain('gurmukhi400');
  await renderPart(<Text>नमस्ते ਗੁਰਪ੍ਰੀਤ</Text>);
  await waitFor(() =>
    expect(screen.getByText('ਗੁਰਪ੍ਰੀਤ')).toHaveStyle({ fontFamily: 'gurmukhi400' }),
  );
  expect(screen.getByText('नमस्ते')).toHaveStyle({ fontFamily: 'devanagari400' });
  expect(loaded()).not.toContain('tamil400');
});

test('a busy button ignores taps', async () => {
  const onPress = jest.fn();
  await renderPart(<Button label="Book" busy onPress={onPress} />);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Book' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('text past the limit is kept, counted as the server counts, and explained', async () => {
  await renderPart(<TextField label="Note" value=" 🌾🌾🌾🌾 " maxCharacters={3} />);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(/🌾🌾🌾🌾/);
  expect(screen.getByText('4/3')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/Use 3 letters or fewer/);
});

test('a failed query offers Retry, unless it has older data to show', async () => {
  const query = { error: { kind: 'timeout' }, isFetching: false, refetch: jest.fn() };
  const view = (more) => (
    <QueryView query={{ ...query, ...more }}>{(data) => <Text>{data}</Text>}</QueryView>
  );
  await renderPart(view());
  expect(screen.getByText(/took too long/)).toBeVisible();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));
  expect(query.refetch).toHaveBeenCalledTimes(1);

  await screen.rerenderAsync(view({ isFetching: true }));
  expect(screen.getByRole('progressbar')).toBeVisible();
  await screen.rerenderAsync(view({ currentData: 'Older' }));
  expect(screen.getByText('Older')).toBeVisible();
});

test('a toast is not a modal', async () => {
  await renderPart(<Text>Behind</Text>);
  await act(async () => toast.error('Already taken'));
  expect(screen.getByText('Already taken')).toBeVisible();
  expect(screen.UNSAFE_queryByType(require('react-native').Modal)).toBeNull();
});
