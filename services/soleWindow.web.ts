// Keeps two browser windows from writing over each other's stored data.
import * as WebBrowser from 'expo-web-browser';

let latestClaim = 0;

function isReturningPopUp(): boolean {
  try {
    return window.opener != null && WebBrowser.maybeCompleteAuthSession().type === 'success';
  } catch {
    // The window that opened this one has since gone to another site.
    return false;
  }
}

/**
 * False in the pop-up that only carries the return link back. Otherwise the newest window takes the
 * data over, and the one before it hears of that through `onLost`.
 */
export async function claimStorage(onLost: () => void): Promise<boolean> {
  if (isReturningPopUp()) {
    window.close();
    return false;
  }
  const holdForGood = (): Promise<never> => new Promise(() => undefined);
  const claim = (latestClaim += 1);
  // Browsers offer locks on https and loopback only.
  navigator.locks?.request('local-data', { steal: true }, holdForGood).catch(() => {
    // After a hot reload this window claims again, and takes the lock from itself.
    if (claim === latestClaim) onLost();
  });
  return true;
}
