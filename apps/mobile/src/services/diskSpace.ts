import { DiskFullError } from '../platform/errors';
import type { ServiceContext } from './context';

export interface DiskSpace {
  isFull(): boolean;
}

/**
 * Reports a full disk, and keeps the database's reserve allocated. The sweeper's periodic write
 * detects both a full disk and its end.
 */
export function monitorDiskSpace({
  database,
  events,
  scope,
}: Pick<ServiceContext, 'database' | 'events' | 'scope'>): DiskSpace {
  function allocateReserve(): void {
    database.allocateReserve().catch((error) => {
      if (!(error instanceof DiskFullError)) scope.reportError(error);
    });
  }

  database.events.on('diskFullChanged', (isFull) => {
    events.emit('diskFullChanged', isFull);
    if (!isFull) allocateReserve();
  });
  allocateReserve();
  return { isFull: () => database.isDiskFull() };
}
