import { nativePhotoCompressor } from './photoCompressor';
import { createCacheFile } from '../../../../dev/testing/testFiles';

const mockManipulate = jest.fn<unknown, [string]>();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoUri = 'file:///cache/Camera/photo.jpg';

function mockManipulator(width: number, height: number) {
  const { uri } = createCacheFile('ImageManipulator/output.jpg', '12345');
  const original = { width, height, release: jest.fn() };
  const resized = { saveAsync: jest.fn().mockResolvedValue({ uri }), release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    release: jest.fn(),
  };
  mockManipulate.mockReturnValue(context);
  return { context, original, resized, outputUri: uri };
}

test.each([
  [3000, 4000, 1500, 2000],
  [4000, 3000, 2000, 1500],
  [2000, 2000, 2000, 2000],
  [800, 600, 800, 600],
])('a %i×%i photo is saved at %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  const { context } = mockManipulator(width, height);

  await nativePhotoCompressor.compressPhoto(photoUri);

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
});

test('a small photo is still re-encoded as a compressed JPEG', async () => {
  const { resized, outputUri } = mockManipulator(800, 600);

  const result = await nativePhotoCompressor.compressPhoto(photoUri);

  expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(result).toEqual({ uri: outputUri, sizeBytes: 5 });
});

test('the native bitmaps are released even when saving fails', async () => {
  const { context, original, resized } = mockManipulator(3000, 4000);
  resized.saveAsync.mockRejectedValue(new Error('no space left'));

  await expect(nativePhotoCompressor.compressPhoto(photoUri)).rejects.toThrow('no space left');

  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});
