// On the web the website opens in a pop-up, and the return link is this page's own `/handover`.
import * as WebBrowser from 'expo-web-browser';

import { isReturnLink, type WebsiteBrowser } from './websiteBrowser';

const returnUrl = (): string => `${window.location.origin}/handover`;

export const inAppBrowser: WebsiteBrowser = {
  returnUrl,

  async open(url) {
    // The library would reuse an open pop-up and ignore the new address.
    WebBrowser.dismissAuthSession();
    await WebBrowser.openAuthSessionAsync(url, returnUrl());
  },

  onReturnLink(listener) {
    // After a reload the library no longer listens for its pop-up's message.
    const onMessage = ({ origin, data }: MessageEvent<{ url?: unknown } | null>): void => {
      if (origin === window.location.origin && isReturnLink(data?.url, returnUrl())) listener();
    };
    window.addEventListener('message', onMessage);
    if (isReturnLink(window.location.href, returnUrl())) {
      window.history.replaceState(null, '', '/');
      listener();
    }
    return () => window.removeEventListener('message', onMessage);
  },
};
