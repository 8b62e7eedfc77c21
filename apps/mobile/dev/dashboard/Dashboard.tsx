import { useState, type ReactElement } from 'react';
import { ClockControls } from './ClockControls';
import { DevicePanel } from './DevicePanel';
import { PhoneFrame, type Phone } from './PhoneFrame';

export function Dashboard({ relayUrl }: { relayUrl: string }): ReactElement {
  const [phoneA, setPhoneA] = useState<Phone | null>(null);
  const [phoneB, setPhoneB] = useState<Phone | null>(null);

  function setClockOffset(offsetMs: number): void {
    phoneA?.controls.setClockOffset(offsetMs);
    phoneB?.controls.setClockOffset(offsetMs);
  }

  return (
    <>
      <header>
        <h1>
          mayfly<span className="accent">.</span> <span className="label">Preview</span>
        </h1>
        <ClockControls relayUrl={relayUrl} onOffsetChange={setClockOffset} />
      </header>
      <main>
        <aside aria-label="Phone A controls">
          {phoneA && <DevicePanel title="Phone A" phone={phoneA} otherPhone={phoneB} />}
        </aside>
        <PhoneFrame title="Phone A" deviceName="a" relayUrl={relayUrl} onReady={setPhoneA} />
        <PhoneFrame title="Phone B" deviceName="b" relayUrl={relayUrl} onReady={setPhoneB} />
        <aside aria-label="Phone B controls">
          {phoneB && <DevicePanel title="Phone B" phone={phoneB} otherPhone={phoneA} />}
        </aside>
      </main>
    </>
  );
}
