// What the handover needs of a browser, so that tests can play each platform's.
export interface WebsiteBrowser {
  returnUrl: () => string;
  /** Resolves when the player is back, whatever they did. Rejects if nothing could be opened. */
  open: (url: string) => Promise<void>;
  /** Calls back for each return link, the one that started the app included. */
  onReturnLink: (listener: () => void) => () => void;
}

/** Only the address counts. Nothing that a link carries is ever read. */
export function isReturnLink(link: unknown, returnUrl: string): boolean {
  return typeof link === 'string' && link.replace(/\/?([?#].*)?$/s, '') === returnUrl;
}
