export type PhotoStorage = {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Removing a missing file is fine. */
  remove(path: string): Promise<void>;
};
