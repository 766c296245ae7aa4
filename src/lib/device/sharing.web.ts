import { openShareSheet } from './browserExport.web';
import type { ShareText } from './contracts';

export const shareText: ShareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await openShareSheet({ text });
  return 'shared';
};
