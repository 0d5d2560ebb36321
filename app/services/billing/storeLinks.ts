import { Platform } from 'react-native';

const APP_STORE_LINKS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY_LINKS = {
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
};

export const STORE_LINKS = Platform.OS === 'ios' ? APP_STORE_LINKS : GOOGLE_PLAY_LINKS;
