// The state of the phone that the native stand-ins play.
export const phone = {
  lasting: { channels: new Set() },

  reset() {
    Object.assign(phone, {
      listeners: {},
      idleWork: new Set(),
      language: 'en',
      online: true,
      initialUrl: null,
      openedLinks: [],
      hasBrowser: true,
      pages: [],
      closeSheet: undefined,
      leftTab: undefined,
      tabOutlivesHome: false,
      camera: 'undetermined',
      cameraAnswer: 'granted',
      cameraRefusals: 0,
      // What a fresh Android 13 install reports.
      notificationPermission: { status: 'denied', granted: false, canAskAgain: true },
      notificationAnswer: { status: 'granted', granted: true, canAskAgain: true },
      // Android lets the player switch off one channel, which leaves the permission granted.
      channelOff: false,
      notifications: new Map(),
      tappedNotification: null,
    });
  },

  /** Android: the Home button in the browser's tab, then the app's icon. */
  leaveTab() {
    phone.leftTab = phone.tabOutlivesHome ? phone.pages.at(-1) : undefined;
    phone.emit('appState', 'active');
  },

  listen(event, listener) {
    const listeners = (phone.listeners[event] ??= new Set());
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  emit(event, value) {
    for (const listener of [...(phone.listeners[event] ?? [])]) listener(value);
  },
};

phone.reset();
