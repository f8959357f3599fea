/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Services {
  /** Returns a random version 4 UUID. */
  createId(): string;
}
