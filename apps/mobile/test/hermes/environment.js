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
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/**
 * On Android, Hermes skips a locale that ICU has no data for, such as `ru-US`, and tries the next
 * in the list. Node falls back to that locale's language.
 */
function skipInexactLocales(Formatter) {
  const isExact = (locale) => new Formatter(locale).resolvedOptions().locale === locale;
  return new Proxy(Formatter, {
    construct: (_target, [locales = [], options]) =>
      new Formatter([locales].flat().filter(isExact), options),
  });
}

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
    delete sandbox.Intl.supportedValuesOf;
    // Only Android has it.
    delete sandbox.Intl.NumberFormat.prototype.formatToParts;
    for (const name of ['DateTimeFormat', 'NumberFormat']) {
      delete sandbox.Intl[name].prototype.formatRange;
      sandbox.Intl[name] = skipInexactLocales(sandbox.Intl[name]);
    }
    delete sandbox.Array.prototype.toSorted;

    // React Native's polyfill has no `reason`, `throwIfAborted`, `any` or `timeout`.
    const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
    Object.assign(sandbox, { AbortController, AbortSignal });

    // All that react-native-get-random-values installs.
    const getRandomValues = (array) => crypto.getRandomValues(array);
    Object.defineProperty(sandbox, 'crypto', { value: { getRandomValues } });
  }
};
