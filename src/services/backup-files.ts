export interface WritableBackupFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Completes the file. */
  close(): Promise<void>;
  /** Deletes the incomplete file. */
  discard(): Promise<void>;
}

export interface ReadableBackupFile {
  readonly byteCount: number;
  /** Resolves to fewer than `length` bytes if the file ends first. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the file and any temporary copy of it. The painter's own file is left in place. */
  close(): Promise<void>;
}

/** Files outside the app, at locations that the painter picks. */
export interface BackupFiles {
  /** Asks where to save `fileName`. Resolves to null if the painter cancels. */
  createFile(fileName: string): Promise<WritableBackupFile | null>;
  /** Asks for a file. Resolves to null if the painter cancels. */
  pickFile(): Promise<ReadableBackupFile | null>;
}
