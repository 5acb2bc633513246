const { readAssetText } = jest.requireActual('./asset-text');

jest.mock('expo-asset', () => ({
  Asset: {
    // In an Android release, `uri` is a resource's name, and only the copy has a path.
    fromModule: (id) => ({
      downloadAsync: async () => ({ uri: `raw_${id}`, localUri: `file:///cache/${id}.txt` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `text of ${uri}` })),
}));

test('an asset is read from its copy on disk', async () => {
  expect(await readAssetText(7)).toBe('text of file:///cache/7.txt');
});
