import type { PermissionStatus } from '../permission';

/** Local notifications. */
export interface Notifier {
  /** Replaces a pending notification that has the same `id`. */
  schedule(id: string, date: Date, title: string, body: string): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPendingIds(): Promise<string[]>;
  /** Reports a tapped notification, also one that started the app. Returns a function that removes `listener`. */
  addResponseListener(listener: (id: string) => void): () => void;
}
