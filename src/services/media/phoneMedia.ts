import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
import { PermissionsAndroid, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { encodeBase64Pieces } from '@/services/files/base64';
import { isBackingOut } from '@/services/picker/phonePicker';
import type { MediaSaver, OutgoingFile, Sharer } from './media';

const FIRST_ANDROID_WITH_SCOPED_STORAGE = 29;
const DENIED_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/**
 * Gives addresses in the cache, the one folder that Android's share sheet serves. The files stay
 * until the next ones go out, because the receiving app may read them after the sheet closes.
 */
async function stage(files: readonly OutgoingFile[]): Promise<string[]> {
  const folder = `${RNFS.CachesDirectoryPath}/outgoing`;
  if (await RNFS.exists(folder)) await RNFS.unlink(folder);
  await RNFS.mkdir(folder);
  for (const { name, bytes } of files) {
    await RNFS.writeFile(`${folder}/${name}`, '', 'base64');
    for (const piece of encodeBase64Pieces([bytes])) {
      await RNFS.appendFile(`${folder}/${name}`, piece, 'base64');
    }
  }
  return files.map(({ name }) => `file://${encodeURI(folder)}/${encodeURIComponent(name)}`);
}

async function mayWritePhotos(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_WITH_SCOPED_STORAGE) {
    return true;
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
}

export const phoneMediaSaver: MediaSaver = {
  async savePhoto(file) {
    if (!(await mayWritePhotos())) return 'denied';
    const [uri] = await stage([file]);
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      const { code = '', domain } = error as { code?: string; domain?: string };
      if (DENIED_CODES.includes(code)) return 'denied';
      // With add-only access, iOS saves the photo and the library then fails to read it back.
      // That rejection has React Native's own domain; a real failure has the photo library's.
      if (code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain') return 'saved';
      throw error;
    }
  },

  async saveDocument(file) {
    try {
      const [{ error }] = await saveDocuments({
        sourceUris: await stage([file]),
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      });
      if (error) throw new Error(error);
      return 'saved';
    } catch (error) {
      if (isBackingOut(error)) return 'cancelled';
      throw error;
    }
  },
};

export const phoneSharer: Sharer = {
  async share(files) {
    await Share.open({ urls: await stage(files), failOnCancel: false });
  },
};
