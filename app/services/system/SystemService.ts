/** Small operating system facilities. */
export interface SystemService {
  /** The ISO 639 code of the device's preferred language. */
  getLanguageCode(): string | null;
  /** Applies the theme to native controls: the keyboard, pickers and dialogs. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  triggerHaptic(): void;
  createUuid(): string;
}
