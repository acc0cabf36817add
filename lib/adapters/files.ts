export type FileAdapter = object;
