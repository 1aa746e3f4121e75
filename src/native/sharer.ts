import Share from 'react-native-share';
import type { Sharer } from '../types';
import { absolutePathOf } from './paths';

export const sharer: Sharer = {
  async share(paths, mimeType) {
    const urls = [paths].flat().map(path => `file://${absolutePathOf(path)}`);
    // Fewer Android apps take a list of files, even a list of one.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...files, type: mimeType, failOnCancel: false });
  },
};
