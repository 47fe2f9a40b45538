import NativeClipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {Clipboard, ShareSheet} from '../sharing';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    const {success} = await Share.open({message: text, failOnCancel: false});
    return success;
  },
  async shareFile(uri, mimeType) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
};

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: text => NativeClipboard.setString(text),
};
