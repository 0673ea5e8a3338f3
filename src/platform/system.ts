import type { FilePath } from './fileSystem';

export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
  getMonotonicTimeMs(): number;
  /** Timers do not fire while the app is in the background. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Lets pending touches and renders run between two slices of CPU-bound work. */
  yieldToEventLoop(): Promise<void>;
}

export type AppStatus = 'active' | 'background';

export interface AppStateSource {
  /** The iOS `inactive` state is not reported. */
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Sharing {
  /** Returns false when the system reports a cancellation. True does not prove that the file was saved. */
  shareFile(path: FilePath, mimeType: string): Promise<boolean>;
  /** Copies the file to a directory that the user picks. Returns false when the user cancels. */
  saveToDirectory(path: FilePath, mimeType: string): Promise<boolean>;
}

export interface Clipboard {
  /** An empty `text` clears the clipboard. */
  setText(text: string): Promise<void>;
}

export interface Linking {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface ScreenProtection {
  /** Hides the app's contents from the app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
}

export interface SystemAppearance {
  /** Sets the scheme of the system's own pickers and bars within the app; null follows the device. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
}

export interface SplashScreen {
  hide(): void;
}
