export interface DeviceLock {
  /** `secured` with a passcode alone, too. */
  security(): Promise<'secured' | 'none' | 'needsPhone'>;
  authenticate(): Promise<boolean>;
}
