/** A path relative to the app's document or cache directory, whose absolute paths change on update. */
export type FilePath = `document/${string}` | `cache/${string}`;

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileReader {
  /** Returns up to `maxByteCount` bytes; an empty array at the end of the file. */
  read(maxByteCount: number): Promise<Bytes>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** The caller may overwrite `bytes` once the promise has settled. */
  write(bytes: Bytes): Promise<void>;
  close(): Promise<void>;
}

/** Writing creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  /** Returns null when there is no file at `path`. */
  getSize(path: FilePath): Promise<number | null>;
  read(path: FilePath): Promise<Bytes>;
  write(path: FilePath, bytes: Bytes): Promise<void>;
  openReader(path: FilePath): Promise<FileReader>;
  openWriter(path: FilePath): Promise<FileWriter>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  delete(path: FilePath): Promise<void>;
  /** Returns the names in a directory; none when it does not exist. */
  list(directory: FilePath): Promise<string[]>;
  /** Returns a URI that an image component can load. A missing file is not an error. */
  getUri(path: FilePath): Promise<string>;
}
