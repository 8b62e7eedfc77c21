describe('the Hermes environment', () => {
  it.each([
    ['Buffer', () => Buffer.alloc(1)],
    ['TextDecoder', () => new TextDecoder()],
    ['structuredClone', () => structuredClone({})],
    ['WebAssembly', () => WebAssembly.validate(new Uint8Array())],
    ['Intl.Segmenter', () => new Intl.Segmenter()],
    ['crypto.randomUUID', () => crypto.randomUUID()],
    ['Array.prototype.toSorted', () => [].toSorted()],
    ['AbortSignal.throwIfAborted', () => new AbortController().signal.throwIfAborted()],
  ])('has no %s', (_name, useFeature) => {
    expect(useFeature).toThrow(TypeError);
  });
});
