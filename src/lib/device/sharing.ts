import { Share } from 'react-native';
import type { ShareText } from './contracts';

export const shareText: ShareText = async (message) => {
  await Share.share({ message });
  return 'shared';
};
