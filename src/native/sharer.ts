import Share from 'react-native-share';
import type { Sharer } from '../types';
import { absolutePathOf } from './paths';

export const sharer: Sharer = {
  async share(path, mimeType) {
    await Share.open({
      url: `file://${absolutePathOf(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
