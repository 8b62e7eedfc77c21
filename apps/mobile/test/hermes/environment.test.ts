describe('the Hermes environment', () => {
  it.each([
    ['Buffer', () => Buffer.alloc(1)],
    ['TextDecoder', () => new TextDecoder()],
    ['structuredClone', () => structuredClone({})],
    ['WebAssembly', () => WebAssembly.validate(new Uint8Array())],
    ['Intl.Segmenter', () => new Intl.Segmenter()],
    ['NumberFormat.formatToParts', () => new Intl.NumberFormat().formatToParts(1)],
    ['crypto.randomUUID', () => crypto.randomUUID()],
    ['Array.prototype.toSorted', () => [].toSorted()],
    ['AbortSignal.throwIfAborted', () => new AbortController().signal.throwIfAborted()],
  ])('has no %s', (_name, useFeature) => {
    expect(useFeature).toThrow(TypeError);
  });

  it('skips a locale that it has no data for', () => {
    expect(new Intl.DateTimeFormat(['ru-US', 'en']).resolvedOptions().locale).toBe('en');
  });
});
