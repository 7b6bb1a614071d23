export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and gives its rows, if it has any. */
  run(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** What the user made. The phone's own backup carries it. */
  openLog(): Promise<SqlConnection>;
  /** What was read from wearables. No backup carries it, and the system may remove it. */
  openCache(): Promise<SqlConnection>;
  deleteCache(): Promise<void>;
}
