// These answers are taken from each library's source. They show how the adapters treat them, not
// that a phone gives them.
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { PERMISSIONS: {}, RESULTS: { GRANTED: 'granted' }, request: jest.fn() },
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: async () => {},
  writeFile: async () => {},
  appendFile: jest.fn(),
  stat: async () => ({ size: 3 }),
  readFile: async () => 'AQID',
  unlink: jest.fn(async () => {}),
}));

// Required here, since an import would load them before the mocks above.
const { CameraRoll } = require('@react-native-camera-roll/camera-roll');
const { keepLocalCopy, pick, saveDocuments } = require('@react-native-documents/picker');
const { PermissionsAndroid, Platform } = require('react-native');
const RNFS = require('react-native-fs');
const { phoneMediaSaver } = require('@/services/media/phoneMedia');
const { phonePicker } = require('@/services/picker/phonePicker');

const FILE = { name: 'My mug.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) };
const BACKED_OUT = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios' });
});

describe('saving', () => {
  it('hands the photo library a file in the cache', async () => {
    expect(await phoneMediaSaver.savePhoto(FILE)).toBe('saved');
    expect(RNFS.appendFile).toHaveBeenCalledWith('/cache/outgoing/My mug.png', 'AQID', 'base64');
    expect(CameraRoll.saveAsset.mock.calls[0][0]).toBe('file:///cache/outgoing/My%20mug.png');
  });

  it.each([
    [{ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' }, 'denied'],
    [{ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' }, 'saved'],
    [{ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' }, 'failed'],
  ])('takes the rejection %j as %s', async (error, outcome) => {
    CameraRoll.saveAsset.mockRejectedValueOnce(error);
    expect(await phoneMediaSaver.savePhoto(FILE).catch(() => 'failed')).toBe(outcome);
  });

  it.each([
    [28, 'denied'],
    [29, 'saved'],
  ])('without the storage permission on Android %i is %s', async (Version, outcome) => {
    Object.assign(Platform, { OS: 'android', Version });
    PermissionsAndroid.request.mockResolvedValue('denied');
    expect(await phoneMediaSaver.savePhoto(FILE)).toBe(outcome);
  });

  it('is cancelled when the user leaves Files', async () => {
    saveDocuments.mockRejectedValueOnce(BACKED_OUT);
    expect(await phoneMediaSaver.saveDocument(FILE)).toBe('cancelled');
  });
});

describe('picking', () => {
  it('gives the bytes and removes its copy', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://models/7', name: 'mug.glb', size: 3 }]);
    keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri: 'file:/cache/a1/picked' }]);
    expect(await phonePicker.pick()).toEqual({ name: 'mug.glb', bytes: FILE.bytes });
    expect(RNFS.unlink).toHaveBeenCalledWith('/cache/a1/');
  });

  it('gives nothing when the user backs out', async () => {
    pick.mockRejectedValueOnce(BACKED_OUT);
    expect(await phonePicker.pick()).toBeNull();
  });

  it('refuses an oversized file before copying it', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://models/8', size: 300e6 }]);
    await expect(phonePicker.pick()).rejects.toThrow(
      'Could not read file: it is larger than 256 MB',
    );
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });
});
