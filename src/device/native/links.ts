import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import type { Links } from '../links';
import { directionsLinks } from './logic/addresses';
import { systemSheets } from './system-sheets';

function succeeds(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

function open(url: string): Promise<boolean> {
  return succeeds(Linking.openURL(url));
}

export const links: Links = {
  open,
  async directions(place) {
    for (const url of directionsLinks(place, Platform.OS)) {
      if (await open(url)) {
        return true;
      }
    }
    return false;
  },
  share: message => succeeds(systemSheets.track(Share.share({ message }))),
  copy: text => Clipboard.setString(text),
};
