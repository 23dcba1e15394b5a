import type { CaptureCapabilities } from './capture';
import type { CoreCapabilities } from './core';
import type { FileCapabilities } from './file';
import type { LocationCapabilities } from './location';
import type { PushCapabilities } from './push';
import type { SecurityCapabilities } from './security';

/** Everything that needs a phone. An entry point creates it and passes it to the app. */
export type Device = CoreCapabilities &
  SecurityCapabilities &
  FileCapabilities &
  CaptureCapabilities &
  PushCapabilities &
  LocationCapabilities;
