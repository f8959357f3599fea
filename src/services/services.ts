import type { PhotoServices } from './photo-services';

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Services extends PhotoServices {
  /** Returns a random version 4 UUID. */
  createId(): string;
}
