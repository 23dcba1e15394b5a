export type PushCapabilities = object;
