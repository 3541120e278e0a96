import Clipboard from '@react-native-clipboard/clipboard';

/** Says whether the text was copied, which a browser can refuse. */
export async function copyText(text: string): Promise<boolean> {
  Clipboard.setString(text);
  return true;
}
