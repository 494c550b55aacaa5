// Opens other apps by their links.

import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  // iOS rejects for a scheme that the build did not declare.
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
  async open(url) {
    await Linking.openURL(url);
  },
};
