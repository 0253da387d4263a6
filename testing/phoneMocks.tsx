// Stand-ins for the native side of each library. Their JavaScript, expo-web-browser's Android
// polyfill included, runs as it does on a phone. `phoneState` holds what they read and record.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => undefined }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockPhone().language }],
}));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone().online }),
  addNetworkStateListener: (listener) => mockPhone().listen('network', listener),
}));

jest.mock('expo-linking', () => ({
  createURL: (path) => `app://${path}`,
  addEventListener: (_, listener) => mockPhone().listen('url', listener),
  getInitialURL: async () => mockPhone().initialUrl,
  getLinkingURL: () => mockPhone().initialUrl,
}));

jest.mock('expo-web-browser/build/ExpoWebBrowser', () => {
  const open = (url) => {
    const phone = mockPhone();
    if (!phone.hasBrowser || phone.closeSheet)
      throw new Error('No browser, or one is open already');
    phone.pages.push(url);
  };
  const ios = {
    async openAuthSessionAsync(url) {
      open(url);
      return new Promise((resolve) => (mockPhone().closeSheet = resolve)).finally(
        () => (mockPhone().closeSheet = undefined)
      );
    },
    dismissAuthSession: () => mockPhone().closeSheet?.({ type: 'dismiss' }),
  };
  const android = {
    async openBrowserAsync(url, { createTask = true, useProxyActivity = true, showInRecents }) {
      const phone = mockPhone();
      // The proxy activity's task comes back as it was left, whatever address is asked for.
      open((createTask && useProxyActivity && phone.leftTab) || url);
      // The launcher clears the app's own task, and a tab outside Recents has no history.
      phone.tabOutlivesHome = createTask && (useProxyActivity || showInRecents);
      return { type: 'opened' };
    },
  };
  return { __esModule: true, default: process.env.EXPO_OS === 'ios' ? ios : android };
});

jest.mock('expo-camera', () => {
  const { createPermissionHook } = jest.requireActual('expo');
  const isAndroid = process.env.EXPO_OS === 'android';
  // Android reports `denied` also when "Only this time" has run out, and asks until the second No.
  const getMethod = async () => {
    const { camera: status, cameraRefusals } = mockPhone();
    const canAskAgain = status !== 'denied' || (isAndroid && cameraRefusals < 2);
    return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
  };
  const requestMethod = async () => {
    const phone = mockPhone();
    const { granted, canAskAgain } = await getMethod();
    if (!granted && canAskAgain) {
      phone.camera = phone.cameraAnswer;
      if (phone.camera === 'denied') phone.cameraRefusals += 1;
    }
    return getMethod();
  };
  return {
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({ getMethod, requestMethod }),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (mockPhone().lasting.notificationHandler = handler),
  setNotificationChannelAsync: async (id) => mockPhone().lasting.channels.add(id),
  getNotificationChannelAsync: async (id) =>
    mockPhone().lasting.channels.has(id)
      ? { id, importance: mockPhone().channelOff ? 2 : 6 }
      : null,
  getPermissionsAsync: async () => mockPhone().notificationPermission,
  requestPermissionsAsync: async () =>
    (mockPhone().notificationPermission = mockPhone().notificationAnswer),
  async scheduleNotificationAsync(request) {
    const waiting = mockPhone().notifications.set(request.identifier, request);
    if (process.env.EXPO_OS !== 'ios') return;
    // iOS silently drops all but the soonest 64.
    const soonestFirst = [...waiting.values()].sort((a, b) => a.trigger.date - b.trigger.date);
    soonestFirst.slice(64).forEach(({ identifier }) => waiting.delete(identifier));
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone().notifications.values()],
  cancelScheduledNotificationAsync: async (id) => mockPhone().notifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone().notifications.clear(),
  getLastNotificationResponse: () => mockPhone().tappedNotification,
  clearLastNotificationResponse: () => (mockPhone().tappedNotification = null),
  addNotificationResponseReceivedListener: (listener) =>
    mockPhone().listen('notification', listener),
}));

// Each start of the app gets stores of its own, so that a test can kill and restart it.
jest.mock('../stores/appStores', () => {
  const nameOf = (hook) => hook[3].toLowerCase() + hook.slice(4);
  const get = (_, key) =>
    key === 'stores' ? mockPhone().stores : key === '__esModule' || mockPhone().stores[nameOf(key)];
  return new Proxy({}, { get });
});

function mockPhone() {
  return jest.requireActual('./phoneState').phone;
}

// Hermes has neither.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// React records a stack for each element that it creates, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 10;
