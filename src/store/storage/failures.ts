/** A write didn't reach the disk, most likely because it is full. Memory is as it was. */
export class StorageFailure extends Error {
  override name = 'StorageFailure';
}

/** A later release wrote this phone's data. Nothing may be written over it. */
export class NewerData extends Error {
  override name = 'NewerData';
}
