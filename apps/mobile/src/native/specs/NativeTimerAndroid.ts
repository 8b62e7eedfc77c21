import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  schedule(timerId: number, delayMs: number, callback: () => void): void;
  cancel(timerId: number): void;
}

/** Implemented by TimerModule.kt. Null on iOS. */
export default TurboModuleRegistry.get<Spec>('TimerAndroid');
