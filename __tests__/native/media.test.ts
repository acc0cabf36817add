import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createNativeFileAdapter } from '@/native/files';
import { createNativeImageAdapter } from '@/native/images';
import { createNativeMediaPickerAdapter } from '@/native/mediaPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_ASSET = {
  uri: 'file:///cache/ImagePicker/1.heic',
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/heic',
  width: 4032,
  height: 3024,
};
const HEIC_FILE = { uri: HEIC_ASSET.uri, name: 'IMG_1.HEIC', mime: 'image/heic' };

describe('media picker', () => {
  const picker = createNativeMediaPickerAdapter();

  test('returns the photo that the camera took', async () => {
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockResolvedValue({ canceled: false, assets: [HEIC_ASSET] });

    expect(await picker.takePhoto()).toEqual([HEIC_FILE]);
  });

  test('reports a denied camera', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValue({ granted: false } as never);

    expect(await picker.requestCameraPermission()).toBe(false);
  });

  test('returns no files when the library is cancelled', async () => {
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPhotos(3)).toEqual([]);
  });

  test('returns no files when the camera is cancelled', async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.takePhoto()).toEqual([]);
  });

  test('returns no files when the file picker is cancelled', async () => {
    jest
      .mocked(DocumentPicker.getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickFile(['application/pdf'])).toEqual([]);
  });

  test('rejects on a device without a camera', async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(new Error('Camera not available'));

    await expect(picker.takePhoto()).rejects.toThrow('not available');
  });

  test('returns a file whose provider reports no type or size', async () => {
    const asset = { uri: 'file:///cache/DocumentPicker/1', name: 'scan', lastModified: 0 };
    jest
      .mocked(DocumentPicker.getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await picker.pickFile(['application/pdf'])).toEqual([
      { uri: asset.uri, name: 'scan', mime: 'application/octet-stream' },
    ]);
  });

  test.each([
    [{ canceled: false as const, assets: [HEIC_ASSET] }, [HEIC_FILE]],
    [{ code: 'ERR_FAILED', message: 'failed' }, []],
    [null, []],
  ])('reads the pending result %j', async (result, expectedFiles) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await picker.getInterruptedPhotos()).toEqual(expectedFiles);
  });
});

describe('image converter', () => {
  const convert = () =>
    createNativeImageAdapter().convertToJpeg(HEIC_ASSET.uri, { maxEdgePx: 2048, quality: 0.75 });

  function mockContext(saveAsync: jest.Mock) {
    const image = { saveAsync, release: jest.fn() };
    const context = { renderAsync: async () => image, release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    return { image, context };
  }

  test('saves a HEIC photo as JPEG', async () => {
    mockContext(
      jest.fn(async ({ format }) => ({ uri: `file:///cache/ImageManipulator/1.${format}` })),
    );

    expect(await convert()).toBe('file:///cache/ImageManipulator/1.jpeg');
  });

  test('limits both edges while decoding', async () => {
    mockContext(jest.fn().mockResolvedValue({ uri: '' }));

    await convert();

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(HEIC_ASSET.uri, {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  test('releases the bitmaps when saving fails', async () => {
    const { image, context } = mockContext(jest.fn().mockRejectedValue(new Error('disk is full')));

    await expect(convert()).rejects.toThrow('disk is full');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('files', () => {
  const files = createNativeFileAdapter();
  const bytes = new Uint8Array([1, 2, 3]);

  test('a file is written under its own name, and read back', async () => {
    await files.writeFile('users/a/uploads/1', bytes);

    expect(await files.listFileNames('users/a/uploads')).toEqual(['1']);
    expect([...(await files.readFile('users/a/uploads/1'))]).toEqual([1, 2, 3]);
  });

  test('deleting one user’s directory keeps another’s', async () => {
    await files.writeFile('users/b/cache/1', bytes);
    await files.writeFile('users/c/cache/1', bytes);

    await files.deleteDirectory('users/b');

    expect(await files.listFileNames('users/b/cache')).toEqual([]);
    expect(await files.listFileNames('users/c/cache')).toEqual(['1']);
  });

  test('reading a missing file rejects', async () => {
    await expect(files.readFile('users/a/uploads/missing')).rejects.toThrow();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(files.deleteFile('users/a/uploads/missing')).resolves.toBeUndefined();
  });

  test('plain copies are deleted together', async () => {
    const uri = await files.writeTemporaryFile('plan.pdf', 'application/pdf', bytes);

    await files.deleteAllTemporaryFiles();

    await expect(files.readTemporaryFile(uri)).rejects.toThrow();
  });
});
