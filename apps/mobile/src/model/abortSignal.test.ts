import { linkAbortController } from './abortSignal';

describe('a linked controller', () => {
  it('aborts with its parent', () => {
    const parent = new AbortController();
    const child = linkAbortController(parent.signal);

    parent.abort();

    expect(child.signal.aborted).toBe(true);
  });

  it('starts aborted if its parent has aborted', () => {
    const parent = new AbortController();
    parent.abort();

    expect(linkAbortController(parent.signal).signal.aborted).toBe(true);
  });

  it('does not abort its parent', () => {
    const parent = new AbortController();

    linkAbortController(parent.signal).abort();

    expect(parent.signal.aborted).toBe(false);
  });

  it('ignores its parent once it is unlinked', () => {
    const parent = new AbortController();
    const child = linkAbortController(parent.signal);

    child.unlink();
    parent.abort();

    expect(child.signal.aborted).toBe(false);
  });
});
