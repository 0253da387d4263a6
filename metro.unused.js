// Library code that the app never reaches, and that the bundles leave out. Metro bundles every file
// that a library's index names. To use one of these features, take it off its list.
// `npm run export:phones` fails if bundled code takes a name from something that is left out.

/** Pairs of an importing file and a module that it loses. */
const EVERYWHERE = [
  // The ready-made toasts with their ten icon fonts. The app draws its own.
  [/toastify-react-native/, /^react-native-vector-icons|\/(Base|Error|Info|Success|Warn)Toast$/],
  // Error texts in fifty languages, converters, and a compiler that needs `new Function`.
  [/zod\/v4/, /\/(locales\/index|from-json-schema|(de)?serialize|compile)\.c?js$/],
  // The way to JSON Schema, with the getters that describe a schema's bounds.
  [/zod\/v4/, /\/json-schema-(processors|generator)\.c?js$/],
  // The app takes only `useTranslation`.
  [/react-i18next\/dist\/es\/index/, /Trans(WithoutContext)?\.js$|SSR\.js$/],
  // The stack and the drag list take gestures, the root view, `FlatList` and `ScrollView`.
  [
    /gesture-handler\/(src|lib\/module)\/index/,
    /^\.\/components\/(DrawerLayout|GestureButtons|gestureHandlerRootHOC|Pressable|Swipeable|touchables)/,
  ],
  // The native stack's parts. The JavaScript stack and the tabs take `Screen` and `ScreenContainer`.
  [
    /react-native-screens\/(src|lib\/module)\/index/,
    /^\.\/components\/(FullWindowOverlay|ScreenStack|SearchBar|tabs)/,
  ],
  // Drag lists inside a scroll view.
  [/draggable-flatlist\/.*\/index/, /\/Nestable/],
  // The drag list animates with springs alone, and has no entering, exiting or layout animation.
  [/reanimated\/.*layoutReanimation\/index/, /^\.\/(default|animationBuilder|SharedTransition)/],
  [/reanimated\/.*createAnimatedComponent\//, /\/SharedTransition(\.js)?$/],
  [/reanimated\/.*\/animation\/index/, /^\.\/(clamp|decay|delay|repeat|sequence|style|timing)/],
  [
    /reanimated\/.*\/hook\/index/,
    /^\.\/use(AnimatedKeyboard|AnimatedSensor|FrameCallback|Timestamp)/,
  ],
  [
    /reanimated\/(src|lib\/module)\/index/,
    /\/(Easing|interpolateColor|jestUtils|PerformanceMonitor|screenTransition)/,
  ],
];

const ON_PHONES = [
  // Reanimated's half for browsers.
  [/reanimated\/src\/createAnimatedComponent\//, /\/layoutReanimation\/web/],
  [/reanimated\/src\/(updateProps|ReanimatedModule)\/[^/]+$/, /\/(common\/web|js-reanimated)$/],
  // Push tokens. Reminders are scheduled on the phone.
  [/expo-notifications\/build\/index/, /^\.\/(getExpoPushTokenAsync|DevicePushTokenAuto)/],
  // Deprecated and experimental parts of React Native.
  [/react-native\/index/, /\/(PushNotificationIOS|Touchable)$|\/virtual(collection|view)\//],
];

const IN_PHONE_RELEASES = [
  // semver, for a check that runs under `__DEV__` only.
  [/reanimated\/src\/ReanimatedModule\//, /\/workletsVersion$/],
];

/** Where kept code names something that is left out, and why it never gets there. */
exports.HARMLESS_USES = [
  // Behind `IS_WEB` or `SHOULD_BE_USE_WEB`.
  /AnimatedComponent\.tsx: (addHTMLMutationObserver|getReducedMotionFromConfig|saveSnapshot)$/,
  /AnimatedComponent\.tsx: (configureWebLayoutAnimations|startWebLayoutAnimation)$/,
  /AnimatedComponent\.tsx: tryActivateLayoutTransition$/,
  /reanimatedModuleInstance\.ts: createJSReanimatedModule$/,
  /updateProps\.ts: (_updatePropsJS|processBoxShadowWeb|processFilterWeb)$/,
  // Behind `__DEV__`.
  /NativeReanimated\.ts: assertWorkletsVersion$/,
  // Only for a view with `sharedTransitionTag`, and one with `entering`, `exiting` or `layout`.
  /AnimatedComponent\.tsx: SharedTransition$/,
  /animationsManager\.ts: withStyleAnimation$/,
  // Only for a type of toast that the app's own `config` lacks.
  /^toastify-react-native\/(components\/ToastManager\.tsx|utils\/defaultConfig\.ts): default$/,
  // Only inside `toJSONSchema` and getters such as `minLength`.
  /^zod\/v4\/classic\/schemas\.js: (\w+Processor|aggregateChecks)$/,
];

exports.isUnused = function isUnused({ originModulePath, dev }, moduleName, onPhone) {
  const importer = originModulePath.replaceAll('\\', '/');
  return [EVERYWHERE, onPhone && ON_PHONES, onPhone && !dev && IN_PHONE_RELEASES].some(
    (pairs) => pairs && pairs.some(([from, name]) => name.test(moduleName) && from.test(importer))
  );
};
