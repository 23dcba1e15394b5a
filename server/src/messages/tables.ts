export type MessagesTables = object;
