export type FilesTables = object;
