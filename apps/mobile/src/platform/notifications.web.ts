export interface Notice {
  id: string;
  title: string;
  body: string;
  path: string;
}

const shown = new Map<string, Notification>();
const tapListeners = new Set<(path: string) => void>();
const isSupported = typeof Notification !== 'undefined';

export function prepareNotifications(_channelName: string): Promise<void> {
  return Promise.resolve();
}

export async function askToNotify(): Promise<void> {
  if (isSupported && Notification.permission === 'default') await Notification.requestPermission();
}

/** A page that is in view shows the news itself. */
export async function showNotification({ id, title, body, path }: Notice): Promise<void> {
  if (!isSupported || Notification.permission !== 'granted' || !document.hidden) return;
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    for (const open of tapListeners) open(path);
  });
  shown.set(id, notification);
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function dismissAllNotifications(): Promise<void> {
  await Promise.all([...shown.keys()].map(dismissNotification));
}

export function onNotificationTap(open: (path: string) => void): () => void {
  tapListeners.add(open);
  return () => void tapListeners.delete(open);
}
