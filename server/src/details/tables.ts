export type DetailsTables = object;
