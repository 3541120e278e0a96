import { Platform, Share } from 'react-native';
import type { SharedLink, ShareOutcome } from '../types/share.types';

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  const { title, text, url } = link;
  // Android ignores `url`.
  const content =
    Platform.OS === 'ios'
      ? { message: text, url }
      : { title, message: `${text}\n${url}` };
  try {
    const { action } = await Share.share(content, { subject: title });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  } catch {
    return 'failed';
  }
}
