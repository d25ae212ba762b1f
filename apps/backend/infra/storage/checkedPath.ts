const PLAIN_NAME = /^[\w-][\w.-]*$/;

/** Lets through only paths that stay inside the store and mean the same on disk and in a URL. */
export function checkedPath(path: string): string {
  if (path.split("/").every((name) => PLAIN_NAME.test(name))) return path;
  throw new Error("A photo's path must be relative and made of plain names");
}
