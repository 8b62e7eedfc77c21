import { DiskFullError } from '../../src/platform/errors';
import type { DeviceStore } from '../deviceState';

/** On a full disk, only releasing or deleting the database's reserve frees space. */
export function assertFreeSpace(store: DeviceStore): void {
  const { isDiskFull, diskReserve } = store.getState();
  if (isDiskFull && diskReserve !== 'released') throw new DiskFullError();
}
