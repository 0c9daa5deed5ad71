/**
 * The app's own files. Paths are relative, with `/` between folders, because the documents folder moves when iOS
 * updates the app. A write is whole or absent, and throws StorageFullError when there is no room.
 */
export interface Files {
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  /** For `FormData.append`. */
  blob(path: string): Promise<Blob | null>;
  /** In bytes. */
  size(path: string): Promise<number | null>;
  /** An address that an image can show. Give it to `release` afterwards. */
  uri(path: string): Promise<string | null>;
  release(uri: string): void;
  /** Takes in a picked or generated file. */
  copyIn(uri: string, path: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** The names of the files and folders directly in a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. */
  remove(path: string): Promise<void>;
}
