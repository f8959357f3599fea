/** The directory, inside the document directory, that holds every stored photo. */
export const PHOTO_DIRECTORY = 'photos';

/** Photo files. Each `path` is relative to the document directory, such as "photos/<id>.jpg". */
export interface PhotoStore {
  /** Creates or replaces the file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to the path of each file in `PHOTO_DIRECTORY`. */
  listFiles(): Promise<string[]>;
  /** Resolves to a URI that an image view can load, or to null if the file does not exist. */
  getDisplayUri(path: string): Promise<string | null>;
}
