import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (text) => Share.share({ message: text }),

  async shareFile({ fileName, mimeType, text }) {
    // On Android the receiving app may read the file after `shareAsync` resolves, so each call
    // deletes the previous export instead of its own.
    const exportDirectory = new Directory(Paths.cache, 'export');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
