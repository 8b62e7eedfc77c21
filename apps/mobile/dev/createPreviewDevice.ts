import type { Platform } from '../src/platform';
import { createDevelopmentRelayClient } from './developmentRelay';
import { createDeviceStore, type DeviceControls, type DeviceSettings } from './deviceState';
import { nobleMediaCipher } from './nobleMediaCipher';
import { AdjustableClock } from './standIns/adjustableClock';
import { createAudioPlayer, createAudioRecorder } from './standIns/audio';
import { createBackground, startPeriodicWakes } from './standIns/background';
import { createBilling } from './standIns/billing';
import { createCompressor } from './standIns/compressor';
import { createDatabaseDriver } from './standIns/database';
import { createDeviceServices } from './standIns/deviceServices';
import { DirectionView } from './standIns/DirectionView';
import { IndexedDbFileSystem } from './standIns/indexedDbFileSystem';
import { createKeyStore, createPreferenceStore } from './standIns/keyValueStores';
import { createPicker } from './standIns/picker';
import { createNotifier, PollingPushGateway } from './standIns/push';
import { createQrScanner } from './standIns/QrScanner';
import { VideoPlayer } from './standIns/VideoPlayer';

export interface PreviewDeviceOptions {
  /** Selects the storage, so that each name is an independent phone. */
  deviceName: string;
  relayUrl: string;
  /** Applied before the app starts. */
  settings: Partial<DeviceSettings>;
}

export async function createPreviewDevice({
  deviceName,
  relayUrl,
  settings,
}: PreviewDeviceOptions): Promise<{ platform: Platform; controls: DeviceControls }> {
  const store = createDeviceStore(deviceName);
  store.setState(settings);

  const relay = createDevelopmentRelayClient(relayUrl);
  // The app must also start while the relay is down.
  const clockOffsetMs = await relay.fetchClockOffset().catch(() => 0);
  const clock = new AdjustableClock(clockOffsetMs);
  const files = new IndexedDbFileSystem(deviceName, store);
  const push = new PollingPushGateway(relay, store);
  startPeriodicWakes(store, clock, () => push.fireWake());

  const platform: Platform = {
    relayUrl,
    clock,

    keyStore: createKeyStore(deviceName, store),
    database: await createDatabaseDriver(deviceName, store),
    preferences: createPreferenceStore(deviceName, store),
    files,

    ...createDeviceServices(store, files),

    background: createBackground(store),
    push,
    notifier: createNotifier(store),
    billing: store.getState().hasStore ? createBilling(store, clock) : null,

    mediaCipher: nobleMediaCipher,
    fragmentBodyCodec: {
      createRequestBody: (path) => files.readBlob(path),
      responseType: 'arraybuffer',
      readResponseBody: async (data) => new Uint8Array(data as ArrayBuffer),
    },
    picker: createPicker(store, files),
    compressor: createCompressor(files),
    recorder: createAudioRecorder(files),
    audioPlayer: createAudioPlayer(files),

    views: { DirectionView, QrScanner: createQrScanner(store), VideoPlayer },
  };

  const controls: DeviceControls = {
    store,
    setClockOffset: (offsetMs) => clock.setOffset(offsetMs),
    fireWake: () => push.fireWake(),
  };
  return { platform, controls };
}
