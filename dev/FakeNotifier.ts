import type { Notifier } from '../app/services/notifier/Notifier';
import type { PermissionStatus } from '../app/services/permission';
import type { DevControl } from './devControl';

/** Records scheduled notifications in memory and delivers none. */
export class FakeNotifier implements Notifier {
  readonly pending = new Map<string, { id: string; date: Date; title: string; body: string }>();
  status: PermissionStatus = 'granted';
  /** The user's answer to the prompt, while `status` is `undetermined`. */
  promptAnswer: PermissionStatus = 'granted';
  rejectsScheduling = false;

  readonly controls: DevControl[] = [
    {
      name: 'notifications',
      options: ['granted', 'undetermined', 'deniesPrompt', 'denied', 'rejectsScheduling'],
      apply: (option) => {
        this.promptAnswer = option === 'deniesPrompt' ? 'denied' : 'granted';
        this.rejectsScheduling = option === 'rejectsScheduling';
        if (option === 'undetermined' || option === 'deniesPrompt') this.setStatus('undetermined');
        else this.setStatus(option === 'denied' ? 'denied' : 'granted');
      },
    },
  ];

  private readonly permissionListeners = new Set<() => void>();
  private responseListener: ((id: string) => void) | null = null;
  private unreportedResponseId: string | null = null;

  async schedule(id: string, date: Date, title: string, body: string) {
    if (this.status !== 'granted') return 'denied' as const;
    if (this.rejectsScheduling) throw new Error(`rejectsScheduling is set; id is "${id}".`);
    this.pending.set(id, { id, date, title, body });
    return 'scheduled' as const;
  }

  async cancel(id: string) {
    this.pending.delete(id);
  }

  async permission() {
    return this.status;
  }

  async requestPermission() {
    if (this.status === 'undetermined') this.setStatus(this.promptAnswer);
    return this.status;
  }

  async getPendingIds() {
    return [...this.pending.keys()];
  }

  addPermissionListener(listener: () => void) {
    this.permissionListeners.add(listener);
    return () => void this.permissionListeners.delete(listener);
  }

  addResponseListener(listener: (id: string) => void) {
    this.responseListener = listener;
    if (this.unreportedResponseId !== null) listener(this.unreportedResponseId);
    this.unreportedResponseId = null;
    return () => {
      this.responseListener = null;
    };
  }

  /** Returns the pending notifications, earliest first. */
  listPending() {
    return [...this.pending.values()].sort(
      (first, second) => first.date.getTime() - second.date.getTime(),
    );
  }

  /** Simulates a tap. Without a listener it is reported to the next one, as on a cold start. */
  tapNotification(id: string) {
    if (this.responseListener) this.responseListener(id);
    else this.unreportedResponseId = id;
  }

  private setStatus(status: PermissionStatus) {
    this.status = status;
    this.permissionListeners.forEach((listener) => listener());
  }
}
