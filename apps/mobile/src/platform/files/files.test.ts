import { ImageManipulator } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import {
  discardAllFiles,
  isStillKept,
  keepReply,
  openFile,
  PDF,
  pickFile,
  readText,
  shareTextFile,
  shrinkPhoto,
  toFormPart,
} from '.';
import { device } from '../../../test/device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a picked file can be read and sent, and backing out gives nothing', async () => {
  expect(await pickFile()).toBeNull();
  device.picked = { name: 'rates.csv', mimeType: 'text/csv', content: 'पुणे' };
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'rates.csv', mimeType: 'text/csv', size: 12 });
  expect(await readText(file)).toBe('पुणे');
  expect(await toFormPart(file).text()).toBe('पुणे');
});

test('a fetched PDF opens in a viewer that is allowed to read it', async () => {
  await openFile(await keepReply(new Response('%PDF', { headers: { 'content-type': PDF } })));
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: expect.stringMatching(/^content:.*\.pdf$/),
    type: PDF,
    flags: 1,
  });
});

test('text is shared as a named file', async () => {
  await shareTextFile('rates.csv', 'a,b', 'text/csv');
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri.split('/').at(-1), device.files.get(uri), options]).toEqual([
    'rates.csv',
    'a,b',
    { mimeType: 'text/csv' },
  ]);
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %i by %i photo is replaced by a small JPEG', async (width, height, resizes) => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/ImageManipulator/small.jpg' }));
  const image = { width, height, saveAsync, release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  device.files.set('file:///cache/Camera/big.jpg', 'original');

  expect(await shrinkPhoto('file:///cache/Camera/big.jpg')).toMatchObject({
    mimeType: 'image/jpeg',
  });
  expect(context.resize.mock.calls).toEqual(resizes);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(device.files.has('file:///cache/Camera/big.jpg')).toBe(false);
});

test("discarding everything removes the person's files and no others", async () => {
  device.picked = { name: 'licence.pdf', mimeType: PDF, content: '%PDF' };
  const files = [await pickFile(), await keepReply(new Response('photo'))];
  device.files.set('file:///cache/font.ttf', 'font');
  discardAllFiles();
  expect(files.map(isStillKept)).toEqual([false, false]);
  expect([...device.files.keys()]).toEqual(['file:///cache/font.ttf']);
});
