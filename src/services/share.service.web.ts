import type { SharedLink, ShareOutcome } from '../types/share.types';
import { copyText } from './clipboard.service';

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  try {
    await navigator.share(link);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    // Many desktop browsers have no share sheet.
    return (await copyText(`${link.text}\n${link.url}`)) ? 'copied' : 'failed';
  }
}
