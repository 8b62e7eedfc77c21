const { TestEnvironment } = require('jest-environment-node');

// What Node has but React Native 0.86 and its Hermes lack.
const ABSENT_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DOMException',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'TextDecoderStream',
  'TextEncoderStream',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
  'structuredClone',
];
const ABSENT_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/**
 * A sandbox in which the app and the libraries that it bundles fail as they would on a phone.
 * A test that needs a removed global imports it from a `node:` module.
 */
module.exports = class HermesEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const sandbox = this.global;

    ABSENT_GLOBALS.forEach((name) => Object.defineProperty(sandbox, name, { value: undefined }));
    ABSENT_INTL_CLASSES.forEach((name) => delete sandbox.Intl[name]);
    delete sandbox.Array.prototype.toSorted;

    // React Native's polyfill has no `reason`, `throwIfAborted`, `any` or `timeout`.
    const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
    Object.assign(sandbox, { AbortController, AbortSignal });

    // All that react-native-get-random-values installs.
    const getRandomValues = (array) => crypto.getRandomValues(array);
    Object.defineProperty(sandbox, 'crypto', { value: { getRandomValues } });
  }
};
