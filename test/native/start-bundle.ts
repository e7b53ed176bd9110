import { randomBytes } from 'node:crypto';
import { createContext, runInContext } from 'node:vm';
import { onTestFinished } from 'vitest';

const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const CONSTANTS = {
  PlatformConstants: { reactNativeVersion: {}, Version: 36, osVersion: '26.0' },
  DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
  SourceCode: { scriptURL: 'file:///main.jsbundle' },
  RNCSafeAreaContext: {
    initialWindowMetrics: { frame: SCREEN, insets: INSETS },
  },
};

/** Libraries look for these, and the app links none of them. */
const NOT_LINKED = /^(Expo|Reanimated|Worklets|NativePerformance|UIManager$)/;

/** `known`, with `otherwise(name)` for any other member. */
function answering(known, otherwise) {
  return new Proxy(
    { __esModule: false, then: undefined, ...known },
    {
      get: (target, name) =>
        name in target ? target[name] : otherwise(String(name)),
    },
  );
}

function nativeModules(settings, onError) {
  const methods = {
    ExceptionsManager: { reportException: ({ message }) => onError(message) },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    NativeMicrotasksCxx: { queueMicrotask },
    RNCConfigModule: { getConfig: () => ({ config: settings }) },
    RNGetRandomValues: {
      getRandomBase64: size => randomBytes(size).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [{ languageTag: 'en-GB' }],
      getTimeZone: () => 'UTC',
    },
  };
  const flags = answering({}, () => () => undefined);

  return answering({ NativeReactNativeFeatureFlagsCxx: flags }, name =>
    NOT_LINKED.test(name)
      ? null
      : answering(
          { getConstants: () => CONSTANTS[name] ?? {}, ...methods[name] },
          () => async () => [],
        ),
  );
}

function textsIn(nodes) {
  return nodes.flatMap(({ text, children }) => text ?? textsIn(children));
}

/** Of the views that React asks for, keeps only the text. */
function renderer(onDrawn) {
  const node = (children, text) => ({ children: [...children], text });
  return answering(
    {
      createNode: (_tag, _type, _root, props) => node([], props?.text),
      cloneNodeWithNewProps: (old, props) =>
        node(old.children, props.text ?? old.text),
      cloneNodeWithNewChildren: () => node([]),
      cloneNodeWithNewChildrenAndProps: () => node([]),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => onDrawn(textsIn(set)),
    },
    () => () => undefined,
  );
}

/**
 * Starts a phone's bundle on Node, over native modules that answer with
 * nothing. It shows that the JavaScript loads and draws, and nothing about a phone.
 */
export function startBundle(source: string, settings: Record<string, string>) {
  const app = { texts: [], errors: [] };
  const timers = [];
  onTestFinished(() => timers.forEach(clearTimeout));
  const tracked =
    start =>
    (...args) =>
      timers[timers.push(start(...args)) - 1];

  const phone = createContext({
    setTimeout: tracked(setTimeout),
    setInterval: tracked(setInterval),
    clearTimeout,
    clearInterval,
    TextEncoder,
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
    },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: nativeModules(settings, error => app.errors.push(error)),
    nativeFabricUIManager: renderer(texts => (app.texts = texts)),
    nativeLoggingHook() {},
  });
  runInContext(source, phone, { displayErrors: false });
  if (app.errors.length === 0) {
    phone.RN$AppRegistry.runApplication('Callmark', {
      rootTag: 1,
      fabric: true,
    });
  }
  return app;
}
