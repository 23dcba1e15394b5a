export type CaptureCapabilities = object;
