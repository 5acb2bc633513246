import { fireEventAsync, screen } from '@testing-library/react-native';
import { VillageSearch } from '.';
import { renderPart } from '../../../test/app';

const RALEGAN = [74.415, 18.9154];

async function openSearch(near, language = 'en') {
  const calls = { onPick: jest.fn(), onClose: jest.fn() };
  await renderPart(<VillageSearch visible near={near} {...calls} />, { language });
  return calls;
}

const type = async (text) =>
  fireEventAsync.changeText(await screen.findByLabelText('Village name'), text);
const press = async (text) => fireEventAsync.press(await screen.findByText(text));

afterEach(() => jest.restoreAllMocks());

test('offers the nearest villages before anything is typed', async () => {
  await openSearch(RALEGAN);
  expect(await screen.findByText('Pimpalner')).toBeOnTheScreen();
});

test('finds a village typed in Marathi, and shows its sub-district and district', async () => {
  const { onPick } = await openSearch([73.86, 18.52]);
  await type('राळेगण सिद्धी');
  await press('Parner, Ahilyanagar');
  expect(onPick).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Ralegan Siddhi', region: 'maharashtra/ahilyanagar' }),
  );
});

test('with no location, asks for the state once and lets it be changed', async () => {
  await openSearch(null);
  await press('Tamil Nadu');
  await screen.unmountAsync();

  await openSearch(null);
  await type('Ralegan Siddhi');
  await screen.findByText('No village found');
  await press('Tamil Nadu');
  await press('Maharashtra');
  expect(await screen.findByText('Parner, Ahilyanagar')).toBeOnTheScreen();
});

test('names the states in the chosen language', async () => {
  await openSearch(null, 'hi');
  expect(await screen.findByText('महाराष्ट्र')).toBeOnTheScreen();
});

test('offers Retry when the list cannot be read, and keeps the typed name', async () => {
  const read = jest
    .spyOn(jest.requireMock('@/platform/asset-text'), 'readAssetText')
    .mockRejectedValue(new Error('no signal'));
  await renderPart(<VillageSearch visible near={[75.08, 29.98]} />);
  await type('Talwandi Sabo');
  await screen.findByText('Retry');
  read.mockRestore();
  await press('Retry');
  expect((await screen.findAllByText('Talwandi Sabo'))[0]).toBeOnTheScreen();
});
