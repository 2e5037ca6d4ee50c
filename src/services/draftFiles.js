import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const PICKER_DIRECTORY_NAME = 'react-native-image-crop-picker';

const getDraftDirectory = () => new Directory(Paths.document, 'drafts');
const getDraftFile = (fileName) => new File(getDraftDirectory(), fileName);

// Named after the package on Android, and after the container's UUID on iOS.
const getSandboxDirectory = () => Paths.document.parentDirectory;

/** Lists what the picker, the camera and view-shot write. None cleans up fully. */
function listTemporaryEntries() {
  const sandboxDirectory = getSandboxDirectory();
  const cameraDirectory = new Directory(Paths.cache, 'Camera');

  if (Platform.OS === 'ios') {
    return [
      cameraDirectory,
      new Directory(sandboxDirectory, 'tmp', PICKER_DIRECTORY_NAME),
      new Directory(sandboxDirectory, 'tmp', 'ReactNative'),
    ];
  }
  const externalDirectoryUri = `file:///sdcard/Android/data/${sandboxDirectory.name}`;
  return [
    cameraDirectory,
    new Directory(Paths.cache, PICKER_DIRECTORY_NAME),
    new Directory(externalDirectoryUri, 'files', 'Pictures'),
    new Directory(externalDirectoryUri, 'cache'),
    ...Paths.cache
      .list()
      .filter(({ name }) => name.startsWith('ReactNative-snapshot')),
  ];
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** @type {import('./types').DraftFiles} */
export const draftFiles = {
  async saveFile(uri) {
    const sourceFile = new File(uri);
    const fileName = `${randomUUID()}${sourceFile.extension}`;
    getDraftDirectory().create({ idempotent: true });

    // Android's picker returns the user's original video, which a move would delete.
    const isOwnedByApp = uri.includes(`/${getSandboxDirectory().name}/`);
    if (isOwnedByApp) {
      await sourceFile.move(getDraftFile(fileName));
    } else {
      await sourceFile.copy(getDraftFile(fileName));
    }
    return fileName;
  },
  getFileUri: (fileName) => getDraftFile(fileName).uri,
  async deleteFile(fileName) {
    deleteIfPresent(getDraftFile(fileName));
  },
  async deleteAllFiles() {
    [getDraftDirectory(), ...listTemporaryEntries()].forEach(deleteIfPresent);
  },
};
