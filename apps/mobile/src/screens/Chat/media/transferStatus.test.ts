import { FRAGMENT_BYTES } from '../../../model/media';
import { getTransferStatus } from './transferStatus';

const createMedia = (overrides) => ({
  sizeBytes: 8 * FRAGMENT_BYTES,
  nextFragmentIndex: 0,
  transferError: null,
  ...overrides,
});

describe('getTransferStatus', () => {
  it('reports the progress of an upload', () => {
    const media = createMedia({ state: 'uploading', nextFragmentIndex: 2 });

    expect(getTransferStatus(media, 'pending')).toEqual({
      type: 'active',
      label: 'Sending · 2 of 8 MB',
      fraction: 0.25,
    });
  });

  it('gives the reason and the end time of a pause', () => {
    const endsAt = new Date(2030, 0, 1, 9, 45).getTime();
    const media = createMedia({ state: 'uploading', pause: { reason: 'rateLimited', endsAt } });

    expect(getTransferStatus(media, 'pending').label).toMatch(
      /^Relay limit reached · resumes at 0?9:45/,
    );
  });

  it('lets the sender open a file whose upload failed', () => {
    const media = createMedia({ state: 'uploading', transferError: 'network' });

    expect(getTransferStatus(media, 'failed').type).toBe('available');
  });

  it('names a damaged download', () => {
    const media = createMedia({ state: 'downloading', transferError: 'damaged' });

    expect(getTransferStatus(media, 'delivered').label).toBe('Media damaged — ask to resend');
  });

  it('offers no retry when the fragments are missing on the relay', () => {
    const media = createMedia({ state: 'downloading', transferError: 'missing' });

    expect(getTransferStatus(media, 'delivered')).toMatchObject({ canRetry: false });
  });
});
