export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  /** The phone's own database. */
  openMain: () => Promise<SqlConnection>;
  /** A backup. */
  openFile: (uri: string) => Promise<SqlConnection>;
  /** How `VACUUM INTO` and `ATTACH` name the file at this URI. */
  pathOf: (uri: string) => string;
}
