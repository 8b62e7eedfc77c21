import { useEffect, useRef, type ReactElement } from 'react';
import type { DeviceControls } from '../deviceState';

export interface Phone {
  window: Window;
  controls: DeviceControls;
}

interface PhoneFrameProps {
  title: string;
  deviceName: string;
  relayUrl: string;
  /** Fires after each start of the app. */
  onReady: (phone: Phone) => void;
}

export function PhoneFrame({
  title,
  deviceName,
  relayUrl,
  onReady,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const frame = frameRef.current!;
    function handleReady(): void {
      const phoneWindow = frame.contentWindow!;
      const controls = phoneWindow.deviceControls!;
      controls.store.subscribe(({ appState }) => (frame.inert = appState !== 'active'));
      frame.inert = false;
      onReady({ window: phoneWindow, controls });
    }
    frame.addEventListener('deviceready', handleReady);
    return () => frame.removeEventListener('deviceready', handleReady);
  }, [onReady]);

  return (
    <div className="phone">
      <iframe
        ref={frameRef}
        title={title}
        src={`?${new URLSearchParams({ device: deviceName, relay: relayUrl })}`}
      />
      <p className="background-cover label">In the background</p>
    </div>
  );
}
