import type { PermissionStatus } from '../permission';

/** Local notifications. Each `add…Listener` method returns a function that removes `listener`. */
export interface Notifier {
  /** Replaces a pending notification that has the same `id`. */
  schedule(id: string, date: Date, title: string, body: string): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** `undetermined` means that `requestPermission` can still show the system prompt. */
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPendingIds(): Promise<string[]>;
  /** Reports that the user answered the prompt of `requestPermission`. */
  addPermissionListener(listener: () => void): () => void;
  /** Reports a tapped notification, also one that started the app. */
  addResponseListener(listener: (id: string) => void): () => void;
}
