import type { ThemeName } from '../../theme/colors';

/** Small services of the phone itself. */
export interface Device {
  appVersion: string;
  newId(): string;
  /** A short haptic tap. */
  tick(): void;
  openSettings(): Promise<void>;
  dial(phoneNumber: string): Promise<void>;
  /** Makes the system's own dialogs and keyboard follow the app's theme. */
  applyTheme(theme: ThemeName): void;
  /** Also reports the link that launched the app. Returns a function that unsubscribes. */
  onLink(listener: (url: string) => void): () => void;
}
