// The phone's in-app browser and its return link.
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { isReturnLink, type WebsiteBrowser } from './websiteBrowser';

// Without a leading slash: three slashes would miss Android's match.
const returnUrl = (): string => Linking.createURL('handover');

// Android. The proxy activity's task would come back with the tab that was left in it. Without
// `showInRecents`, or inside the app's own task, a tab dies when the player leaves it in mid-payment.
const OWN_TAB = { useProxyActivity: false, showInRecents: true };

export const inAppBrowser: WebsiteBrowser = {
  returnUrl,

  // The account page opens this way too, since on iOS only the auth session holds the sign-in's cookies.
  async open(url) {
    const { type } = await WebBrowser.openAuthSessionAsync(url, returnUrl(), OWN_TAB);
    if (type === WebBrowser.WebBrowserResultType.LOCKED) throw new Error('A browser is open');
  },

  // The library drops its own listener when Android reports `dismiss`, and a link can come later.
  onReturnLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!isReturnLink(url, returnUrl())) return;
      // A link from a banking app leaves the sheet open on iOS. On Android this call throws.
      if (Platform.OS === 'ios') WebBrowser.dismissAuthSession();
      listener();
    });
    void Linking.getInitialURL().then((initial) => {
      const links = [initial, Linking.getLinkingURL()];
      if (links.some((link) => isReturnLink(link, returnUrl()))) listener();
    });
    return () => subscription.remove();
  },
};
