import { Platform as NativePlatform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { createNativeMediaCipher } from '../crypto/mediaCipher';
import type { Platform } from '../platform';
import { AndroidQrScanner } from './AndroidQrScanner';
import { appState } from './appState';
import { createAudioPlayer } from './audioPlayer';
import { authenticator } from './authenticator';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { database } from './database';
import { DirectionView } from './DirectionView';
import { pickDocuments } from './documentPicker';
import { files } from './files';
import { createForegroundService } from './foregroundService';
import { fragmentBodyCodec } from './fragmentBodyCodec';
import { haptics } from './haptics';
import { compressImage } from './imageCompressor';
import { pickPhotosAndVideos } from './imagePicker';
import { IosQrScanner } from './IosQrScanner';
import { keyStore } from './keyStore';
import { links } from './links';
import { localization } from './localization';
import { createNetworkMonitor } from './network';
import { notifier } from './notifier';
import { passwordHasher } from './passwordHasher';
import { arePeriodicWakesAllowed } from './periodicWakes';
import { permissions } from './permissions';
import { preferences } from './preferences';
import { push } from './push';
import { createRecorder } from './recorder';
import { getRelayUrl } from './relayUrl';
import { screenReader } from './screenReader';
import { screenWakeLock } from './screenWakeLock';
import { sharing } from './sharing';
import { compressVideo, extractVideoFrame } from './videoCompressor';
import { VideoPlayer } from './VideoPlayer';

export function createNativePlatform(): Platform {
  const relayUrl = getRelayUrl();
  return {
    relayUrl,
    clock,

    keyStore,
    database,
    preferences,
    files,

    network: createNetworkMonitor(relayUrl),
    appState,
    permissions,
    authenticator,
    biometrics,
    passwordHasher,
    screenWakeLock,
    clipboard,
    sharing,
    links,
    haptics,
    screenReader,
    localization,

    background: {
      foregroundService: NativePlatform.OS === 'android' ? createForegroundService() : null,
      arePeriodicWakesAllowed,
    },
    push,
    notifier,
    billing,

    mediaCipher: createNativeMediaCipher(QuickCrypto),
    fragmentBodyCodec,
    picker: {
      pick: (source) => (source === 'documents' ? pickDocuments() : pickPhotosAndVideos(source)),
    },
    compressor: { compressImage, compressVideo, extractVideoFrame },
    recorder: createRecorder(),
    audioPlayer: createAudioPlayer(),

    views: {
      DirectionView,
      QrScanner: NativePlatform.OS === 'ios' ? IosQrScanner : AndroidQrScanner,
      VideoPlayer,
    },
  };
}
