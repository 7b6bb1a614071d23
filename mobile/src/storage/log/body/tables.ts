export type BodyTables = object;
