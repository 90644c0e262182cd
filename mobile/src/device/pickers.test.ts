import { keepLocalCopy } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { willPick, willPickDocument } from '../testing/fakeUploads';
import { pickFiles } from './pickers';

const ONE = { several: false };

test('pictures are asked for in a form that every phone shows, and sent by address', async () => {
  willPick('a.jpg', 'b.jpg');
  const files = await pickFiles('image', { several: true });
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      selectionLimit: 0,
      assetRepresentationMode: 'compatible',
    }),
  );
  expect(files.map(({ part }) => part.uri)).toEqual([
    'file:///tmp/a.jpg',
    'file:///tmp/b.jpg',
  ]);
});

test('a model is sent from a local copy, whatever it is called', async () => {
  willPickDocument('fox #2 100%.glb', 5000);
  expect(await pickFiles('model', ONE)).toMatchObject([
    {
      name: 'fox #2 100%.glb',
      bytes: 5000,
      part: { uri: 'file:///caches/model.glb' },
    },
  ]);
});

test.each(['image', 'video', 'model'])(
  'cancelling the %s picker is no error',
  async kind => {
    expect(await pickFiles(kind, ONE)).toEqual([]);
  },
);

test('a failure that either picker reports in its answer is thrown', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'No space left',
  });
  await expect(pickFiles('video', ONE)).rejects.toThrow('No space left');
  willPickDocument('fox.glb');
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'Not downloaded' },
  ]);
  await expect(pickFiles('model', ONE)).rejects.toThrow('Not downloaded');
});
