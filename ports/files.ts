/** "exports" may be purged by the system; "firmware" stays until the app removes it. */
export type Folder = "exports" | "firmware";

export interface FileWriter {
  append: (bytes: Uint8Array) => void;
  close: () => void;
}

/** The app's own files, addressed by URI. */
export interface Files {
  uriOf: (folder: Folder, name: string) => string;
  /** Creates the file, or empties it. */
  create: (uri: string) => FileWriter;
  read: (uri: string) => Promise<Uint8Array>;
  /** Replaces whatever is at `toUri`. */
  move: (fromUri: string, toUri: string) => Promise<void>;
  /** Does nothing if there is no such file. */
  remove: (uri: string) => void;
  namesIn: (folder: Folder) => string[];
  sizeInBytes: (uri: string) => number;
  freeBytes: () => number;
}
