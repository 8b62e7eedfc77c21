export class DiskFullError extends Error {
  constructor() {
    super('Write failed: no space left on the device');
    this.name = 'DiskFullError';
  }
}
