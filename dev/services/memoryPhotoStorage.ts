import type { PhotoStorage } from "@lednacek/backend/infra/storage/photoStorage";

type Files = Map<string, Uint8Array<ArrayBuffer>>;

export function makeMemoryPhotoStorage(): PhotoStorage & { files: Files } {
  const files: Files = new Map();

  return {
    files,
    async write(path, bytes) {
      files.set(path, new Uint8Array(bytes));
    },
    async read(path) {
      return files.get(path);
    },
    async remove(path) {
      files.delete(path);
    },
  };
}
