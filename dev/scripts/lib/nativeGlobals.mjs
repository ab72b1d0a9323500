/** Returns an object that accepts any call, construction or property access, and does nothing. */
function createInertProxy(overrides = {}) {
  const members = {
    then: undefined,
    [Symbol.toPrimitive]: () => '',
    ...overrides,
  };
  return new Proxy(function inert() {}, {
    get(target, key) {
      if (key === 'prototype') {
        return target.prototype;
      }
      if (!(key in members) && typeof key === 'string') {
        members[key] = createInertProxy();
      }
      return members[key];
    },
    set: (target, key, value) => Reflect.set(members, key, value),
    apply: () => createInertProxy(),
    construct: () => createInertProxy(),
  });
}

function createNativeModule(constants) {
  return createInertProxy({ ...constants, getConstants: () => constants });
}

/** Optional modules that libraries probe for and that this app does not link. */
const ABSENT_MODULES = { EXDevLauncher: null, ExpoGo: null, ExpoUpdates: null };

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/**
 * Returns the globals that React Native's runtime installs before it evaluates a bundle.
 * Native modules are inert, apart from the constants that libraries read while they load.
 */
export function createNativeGlobals(onError) {
  const nativeModules = createInertProxy({
    ...ABSENT_MODULES,
    DeviceInfo: createNativeModule({
      Dimensions: { window: SCREEN, screen: SCREEN },
    }),
    SourceCode: createNativeModule({ scriptURL: 'file:///index.bundle' }),
  });
  return {
    HermesInternal: createInertProxy({ hasPromise: () => true }),
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$handleException: error => {
      onError(error);
      return true;
    },
    RN$registerCallableModule() {},
    __turboModuleProxy: name => nativeModules[name],
    nativeModuleProxy: nativeModules,
    __reanimatedModuleProxy: createInertProxy(),
    __workletsModuleProxy: createInertProxy(),
    nativeFabricUIManager: createInertProxy(),
    expo: createInertProxy({ modules: nativeModules }),
    setTimeout: () => 0,
    clearTimeout() {},
    setInterval: () => 0,
    clearInterval() {},
    requestAnimationFrame: () => 0,
    cancelAnimationFrame() {},
    // Hermes implements TextEncoder natively.
    TextEncoder,
  };
}
