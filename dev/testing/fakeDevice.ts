import { EventEmitter } from "node:events";

/** Carries the operating system's events: "appState" and "back". */
export const deviceEvents = new EventEmitter().setMaxListeners(0);

function createDeviceState() {
  return {
    /** The content of AsyncStorage. */
    storage: new Map<string, string>(),
    /** A write to a key that this matches is rejected, as on a full disk. */
    failingWritePattern: null as RegExp | null,
    languageCodes: ["en"],
  };
}

/** The state behind the mocked native modules. Each test starts with a new device. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export function subscribeToDevice(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

export function getLocales() {
  return device.languageCodes.map((languageCode) => ({ languageCode }));
}

export const fakeAsyncStorage = {
  getItem: async (key) => device.storage.get(key) ?? null,
  getAllKeys: async () => [...device.storage.keys()],
  removeItem: async (key) => device.storage.delete(key),
  setItem: async (key, text) => {
    if (device.failingWritePattern?.test(key)) throw new Error(`No space left for key "${key}"`);
    device.storage.set(key, text);
  },
};

export function storeJson(key, value) {
  device.storage.set(key, JSON.stringify(value));
}

export function readStoredJson(key) {
  return JSON.parse(device.storage.get(key) ?? "null");
}
