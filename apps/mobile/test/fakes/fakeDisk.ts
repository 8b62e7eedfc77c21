import { DiskFullError } from '../../src/platform/errors';

/** The free space that the database, the preferences and the files of one device share. */
export class FakeDisk {
  private hasReserve = false;
  private hasFreeSpace = true;
  /** Allocating the reserve again consumes the space that releasing it freed. */
  private isReserveOnlyFreeSpace = false;

  setFull(isFull: boolean): void {
    this.hasFreeSpace = !isFull;
    this.isReserveOnlyFreeSpace = false;
  }

  assertFreeSpace(): void {
    if (!this.hasFreeSpace && !this.isReserveOnlyFreeSpace) throw new DiskFullError();
  }

  async allocateReserve(): Promise<void> {
    if (this.hasReserve) return;
    this.assertFreeSpace();
    this.hasReserve = true;
    this.isReserveOnlyFreeSpace = false;
  }

  async releaseReserve(): Promise<void> {
    if (this.hasReserve) this.isReserveOnlyFreeSpace = true;
    this.hasReserve = false;
  }

  /** Deleting the database frees more than its reserve. */
  deleteDatabase(): void {
    this.hasReserve = false;
    this.hasFreeSpace = true;
  }
}
