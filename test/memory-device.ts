import type { RealtimeEvent } from '@callmark/contract';
import type { Device } from '../src/device/device';
import type {
  Downloads,
  FileContents,
  Files,
  TemporaryFile,
} from '../src/device/files';
import { createKeptFiles } from '../src/device/kept-files';
import type {
  LocalNotification,
  Reminder,
  Tapped,
} from '../src/device/local-notifications';
import type { Located } from '../src/device/location';
import type { Network } from '../src/device/network';
import type {
  PermissionName,
  PermissionState,
} from '../src/device/permissions';
import type { Picked } from '../src/device/pickers';
import { SLOTS } from '../src/device/slots';
import { createSystemSheets } from '../src/device/system-sheets';
import type { Biometry, Tokens, Vault } from '../src/device/vault';
import { fromDataUri, toDataUri } from '../src/utils/data-uri';

/** A small grey JPEG, which the server accepts. */
export const JPEG = Uint8Array.from(
  atob(
    '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z',
  ),
  character => character.charCodeAt(0),
);

export type Wire = Pick<Network, 'adapter' | 'openSocket'>;

const DEAD_WIRE: Wire = {
  adapter: () => Promise.reject(new Error('No network')),
  openSocket: () => ({ send() {}, close() {} }),
};

function channel<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach(each => each(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function newId() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Tokens that were saved together have the same `item`, and need one prompt. */
type Stored = { tokens: Tokens; gated: boolean; item?: string } | null;

/** What the phone holds and how it will answer. Tests read and set these freely. */
function createState() {
  return {
    storage: new Map<string, string>(),
    storageFull: false,
    temporaryFiles: new Map<string, Uint8Array>(),
    keptFiles: new Map<string, Uint8Array>(),
    /** Data URIs, by `USER/KEY`. */
    downloads: new Map<string, string>(),
    savedFiles: [] as FileContents[],
    openedFiles: [] as FileContents[],
    hasViewer: true,
    platform: 'test',
    theme: 'system',
    punctual: true,
    systemSheets: createSystemSheets(),
    vault: null as Stored,
    secondVault: null as Stored,
    biometry: null as Biometry | null,
    promptAnswer: 'pass' as 'pass' | 'cancelled' | 'failed' | 'locked_out',
    prompts: 0,
    online: true,
    languages: ['en-GB'],
    timeZone: 'America/Los_Angeles',
    permissions: {
      location: 'granted',
      camera: 'granted',
      notifications: 'granted',
    } as Record<PermissionName, PermissionState>,
    /** What an `askable` permission becomes when it is requested. */
    permissionAnswer: 'granted' as PermissionState,
    settingsOpened: 0,
    brokenCameras: [] as string[],
    located: {
      outcome: 'fixed',
      fix: { lat: 51.5, lng: -0.12, accuracyM: 10, mocked: false },
    } as Located,
    /** The pickers' next answers. With none, they pick a small file. */
    picks: [] as Picked[],
    sso: { outcome: 'cancelled' } as Awaited<
      ReturnType<Device['browserSignIn']['authorize']>
    >,
    /** Links, `directions:LAT,LNG` and `share:TEXT`. */
    opened: [] as string[],
    reminders: [] as (Reminder & Tapped)[],
    shownNotifications: [] as (LocalNotification & Tapped)[],
    inBackground: false,
    backgroundTokens: new Map<string, string>(),
    /** The system gives the app time. */
    async runInBackground() {},
    crashUser: null as string | null,
    crashes: [] as unknown[],
  };
}
type State = ReturnType<typeof createState>;

export class NoRoomError extends Error {}

function requireRoom(state: State) {
  if (state.storageFull) {
    throw new NoRoomError('No space left on device');
  }
}

function memoryDownloads(state: State, userId: string): Downloads {
  const { downloads } = state;
  const folder = `${userId}/`;
  const own = () => [...downloads].filter(([path]) => path.startsWith(folder));
  return {
    list: async () =>
      own().map(([path, uri]) => ({
        key: path.slice(folder.length),
        size: uri.length,
      })),
    find: async key => downloads.get(folder + key) ?? null,
    async write(key, file) {
      requireRoom(state);
      downloads.set(folder + key, toDataUri(file));
    },
    async remove(key) {
      downloads.delete(folder + key);
    },
    clear: async () => own().forEach(([path]) => downloads.delete(path)),
  };
}

function memoryFiles(state: State): Files {
  const { temporaryFiles, keptFiles, savedFiles, openedFiles } = state;
  return {
    ...createKeptFiles({
      newName: newId,
      async moveIn({ uri }, name) {
        requireRoom(state);
        keptFiles.set(name, temporaryFiles.get(uri)!);
        temporaryFiles.delete(uri);
      },
      exists: async name => keptFiles.has(name),
      async remove(name) {
        keptFiles.delete(name);
      },
      uri: async name => `file:///kept/${name}`,
      async multipart(uri, { name, mimeType }) {
        const bytes = keptFiles.get(name) ?? temporaryFiles.get(uri)!;
        const body = new FormData();
        body.append(
          'file',
          new Blob([bytes.slice()], { type: mimeType }),
          name,
        );
        return body;
      },
    }),
    async discard({ uri }) {
      temporaryFiles.delete(uri);
    },
    list: async () => [...keptFiles.keys()],
    async read(uri) {
      const bytes =
        keptFiles.get(uri.replace('file:///kept/', '')) ??
        temporaryFiles.get(uri);
      return uri.startsWith('data:')
        ? fromDataUri(uri).base64
        : btoa(Array.from(bytes!, byte => String.fromCharCode(byte)).join(''));
    },
    downloadsOf: userId => memoryDownloads(state, userId),
    save: async file => savedFiles.push(file) > 0,
    async saveInParts({ write, ...file }) {
      let bytes = '';
      await write(async part => {
        requireRoom(state);
        bytes += atob(part);
      });
      return savedFiles.push({ ...file, base64: btoa(bytes) }) > 0;
    },
    open: async file => state.hasViewer && openedFiles.push(file) > 0,
    async clearOpened() {
      openedFiles.length = 0;
    },
  };
}

function memoryVault(state: State): Vault {
  const keys = { first: 'vault', second: 'secondVault' } as const;
  return {
    biometry: async () => state.biometry,
    async save(tokens, { gated }) {
      const item = newId();
      for (const slot of SLOTS.filter(each => tokens[each])) {
        state[keys[slot]] = { tokens: tokens[slot]!, gated, item };
      }
    },
    async open(slots) {
      const gated = slots
        .map(slot => state[keys[slot]])
        .filter(stored => stored?.gated);
      state.prompts += new Set(gated.map(stored => stored?.item)).size;
      const tokens = Object.fromEntries(
        slots.map(slot => [slot, state[keys[slot]]?.tokens]),
      );
      return gated.length > 0 && state.promptAnswer !== 'pass'
        ? { outcome: state.promptAnswer }
        : { outcome: 'opened', tokens };
    },
    async clear(slot) {
      state[keys[slot]] = null;
    },
  };
}

interface Options {
  apiUrl?: string;
  /** Carries requests while the phone is online. By default nothing answers. */
  wire?: Wire;
  /** Hands in a `PushGateway`, which a release build lacks. */
  push?: boolean;
}

/** A phone in memory. New services on the same device are the app relaunched. */
export function createMemoryDevice({
  apiUrl = 'https://callmark.invalid',
  wire = DEAD_WIRE,
  push = false,
}: Options = {}) {
  const state = createState();
  const connectivity = channel<boolean>();
  const lifecycle = channel<'foreground' | 'background'>();
  const taps = channel<Tapped>();
  const pushes = channel<RealtimeEvent>();
  const pushToken = newId();

  function temporaryFile(
    bytes: Uint8Array = JPEG,
    mimeType = 'image/jpeg',
  ): TemporaryFile {
    const uri = `file:///temporary/${newId()}`;
    state.temporaryFiles.set(uri, bytes);
    return { uri, mimeType, size: bytes.length };
  }

  const pick = async (bytes?: Uint8Array, mimeType?: string): Promise<Picked> =>
    state.picks.shift() ?? {
      outcome: 'picked',
      file: temporaryFile(bytes, mimeType),
    };

  const open = async (link: string) => state.opened.push(link) > 0;
  const liveWire = () => (state.online ? wire : DEAD_WIRE);

  const device: Device = {
    settings: {
      apiUrl,
      version: '1.0.0',
      get platform() {
        return state.platform;
      },
    },
    locale: {
      languages: () => state.languages,
      timeZone: () => state.timeZone,
    },
    network: {
      adapter: config => liveWire().adapter(config),
      openSocket: (url, listener) =>
        liveWire().openSocket(url, {
          ...listener,
          onMessage: text => state.online && listener.onMessage(text),
        }),
      onConnectivity(listener) {
        listener(state.online);
        return connectivity.subscribe(listener);
      },
    },
    lifecycle: {
      isInBackground: () => state.inBackground,
      onChange: lifecycle.subscribe,
    },
    backgroundRuns: {
      setTask(task) {
        state.runInBackground = task;
      },
    },
    backgroundTokens: {
      read: async userId => state.backgroundTokens.get(userId) ?? null,
      async save(userId, token) {
        state.backgroundTokens.set(userId, token);
      },
      async clear(userId) {
        state.backgroundTokens.delete(userId);
      },
    },
    storage: {
      getItem: async key => state.storage.get(key) ?? null,
      async setItem(key, value) {
        requireRoom(state);
        state.storage.set(key, value);
      },
      async removeItem(key) {
        state.storage.delete(key);
      },
      getAllKeys: async () => [...state.storage.keys()],
    },
    vault: memoryVault(state),
    files: memoryFiles(state),
    pickers: {
      photo: () => pick(),
      pdf: () =>
        pick(new TextEncoder().encode('%PDF-1.4\n%%EOF\n'), 'application/pdf'),
    },
    permissions: {
      check: async name => state.permissions[name],
      async request(name) {
        if (state.permissions[name] === 'askable') {
          state.permissions[name] = state.permissionAnswer;
        }
        return state.permissions[name];
      },
      async openSettings() {
        state.settingsOpened += 1;
      },
    },
    location: { locate: async () => state.located },
    links: {
      open,
      directions: ({ lat, lng }) => open(`directions:${lat},${lng}`),
      share: text => open(`share:${text}`),
      copy: text => open(`copy:${text}`),
    },
    systemSheets: state.systemSheets,
    setTheme(theme) {
      state.theme = theme;
    },
    browserSignIn: { authorize: async () => state.sso },
    notifications: {
      async schedule(slot, reminders) {
        state.reminders = [
          ...state.reminders.filter(each => each.slot !== slot),
          ...reminders.map(each => ({ ...each, slot })),
        ];
      },
      async show(slot, notification) {
        state.shownNotifications.push({ ...notification, slot });
      },
      async clear(slot) {
        const stays = (each: Tapped) => each.slot !== slot;
        state.reminders = state.reminders.filter(stays);
        state.shownNotifications = state.shownNotifications.filter(stays);
      },
      arePunctual: async () => state.punctual,
      async openAlarmSettings() {
        state.settingsOpened += 1;
      },
      onOpen: taps.subscribe,
    },
    crashReports: {
      identify(userId) {
        state.crashUser = userId;
      },
      report: error => state.crashes.push(error),
    },
    Camera: () => null,
    DatePicker: () => null,
    VenueMap: null,
    newId,
    hideSplash() {},
    push: push
      ? {
          requestPermission: async () => true,
          getToken: async () => pushToken,
          onMessage: pushes.subscribe,
        }
      : undefined,
  };

  const phone = Object.assign(state, {
    temporaryFile,
    setOnline(online: boolean) {
      state.online = online;
      connectivity.emit(online);
    },
    moveTo(phase: 'foreground' | 'background') {
      state.inBackground = phase === 'background';
      lifecycle.emit(phase);
    },
    tapReminder: (shiftId: string) =>
      taps.emit({ id: 'reminder', shiftId, slot: 'first' }),
    tapNotification: taps.emit,
    receivePush: pushes.emit,
  });
  return { device, phone };
}

export type MemoryPhone = ReturnType<typeof createMemoryDevice>['phone'];
