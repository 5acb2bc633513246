// Stand-ins for the native modules behind location, notifications and files.
const tasks = new Map();
const files = new Map();

/** What those stand-ins hold. Each test starts with a new one. */
export const device = {
  permission: 'denied',
  /** [lng, lat], or null with the phone's location switched off. */
  position: null,
  /** The options of the running foreground service, or null. */
  service: null,
  /** Notifications in the tray, by id. */
  tray: new Map(),
  tapListeners: new Set(),
  /** What the file picker gives next. */
  picked: null,
  files,
};

beforeEach(() => {
  Object.assign(device, { permission: 'denied', position: null, service: null, picked: null });
  device.tray.clear();
  files.clear();
});

function reading() {
  if (!device.position) throw new Error('Location is off.');
  const [longitude, latitude] = device.position;
  return { coords: { longitude, latitude, accuracy: 5 } };
}

/** Android hands the foreground service's task a fix. */
export function deliverFix() {
  return tasks.get(device.service.task)({ data: { locations: [reading()] }, error: null });
}

export const location = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => ({ status: device.permission }),
  requestForegroundPermissionsAsync: async () => ({ status: device.permission }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => reading(),
  watchPositionAsync: async () => ({ remove() {} }),
  startLocationUpdatesAsync: async (task, options) => void (device.service = { task, ...options }),
  stopLocationUpdatesAsync: async () => void (device.service = null),
};

export const taskManager = {
  defineTask: (name, task) => tasks.set(name, task),
  isTaskRegisteredAsync: async (name) => device.service?.task === name,
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: async (request) => device.tray.set(request.identifier, request),
  dismissNotificationAsync: async (id) => void device.tray.delete(id),
  dismissAllNotificationsAsync: async () => device.tray.clear(),
  addNotificationResponseReceivedListener(listener) {
    device.tapListeners.add(listener);
    return { remove: () => device.tapListeners.delete(listener) };
  },
};

class File extends Blob {
  constructor(...parts) {
    const uri = parts.join('/');
    super([files.get(uri) ?? '']);
    this.uri = uri;
    this.contentUri = uri.replace('file://', 'content://');
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    files.set(this.uri, '');
  }
  write(content) {
    files.set(this.uri, content);
  }
  delete() {
    files.delete(this.uri);
  }
}

class Directory {
  constructor(...parts) {
    this.inside = [...files.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
    this.exists = this.inside.length > 0;
  }
  delete() {
    for (const uri of this.inside) files.delete(uri);
  }
}

export const fileSystem = { File, Directory, Paths: { cache: 'file:///cache' } };

export const documentPicker = {
  async getDocumentAsync() {
    if (!device.picked) return { canceled: true, assets: null };
    const { name, mimeType, content } = device.picked;
    const uri = `file:///cache/DocumentPicker/${name}`;
    files.set(uri, content);
    return { canceled: false, assets: [{ uri, name, mimeType }] };
  },
};
