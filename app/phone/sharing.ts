import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../src/services/services';

export const sharing: Sharing = {
  async shareLink(url) {
    await Share.share({ message: url });
    return 'shared';
  },
  async shareFile({ fileName, mimeType, content, encoding }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
