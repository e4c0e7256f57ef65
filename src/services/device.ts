import type {Unsubscribe} from './subscription';

export interface Device {
  /** Returns a BCP 47 tag, such as "en-US". */
  getLocale(): string;
  isAppVisible(): boolean;
  /** Calls `listener` each time the app returns to the foreground. */
  addForegroundListener(listener: () => void): Unsubscribe;
  /** `listener` replaces the default effect of Android's Back button. */
  addBackListener(listener: () => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
}
