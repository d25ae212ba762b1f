/** The multipart part that carries the file. */
export const PHOTO_PART = "photo";

export type StoredPhoto = { id: string; width: number; height: number };
