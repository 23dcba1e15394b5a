export type FileCapabilities = object;
