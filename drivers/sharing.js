import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const getExportDirectory = () => new Directory(Paths.cache, 'export');

async function deleteSharedFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

async function shareStreamedFile({ fileName, mimeType, writeContent }) {
  // On Android the receiving app may read the file after `shareAsync` resolves, so each call
  // deletes the previous export instead of its own.
  await deleteSharedFiles();
  getExportDirectory().create();

  const file = new File(getExportDirectory(), fileName);
  file.create();
  await writeContent((content) => file.write(content, { append: true }));
  await shareAsync(file.uri, { mimeType });
}

export const sharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (text) => Share.share({ message: text }),
  shareFile: ({ fileName, mimeType, text, bytes }) =>
    shareStreamedFile({ fileName, mimeType, writeContent: (append) => append(bytes ?? text) }),
  shareStreamedFile,
  deleteSharedFiles,
};
