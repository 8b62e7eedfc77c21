import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { createDevelopmentRelayClient } from '../developmentRelay';

const STEPS = [
  { label: '+30 s', advanceMs: 30 * SECOND_MS },
  { label: '+5 min', advanceMs: 5 * MINUTE_MS },
  { label: '+1 h', advanceMs: HOUR_MS },
  { label: '+1 day', advanceMs: DAY_MS },
  { label: '+7 days', advanceMs: 7 * DAY_MS },
];

const timeFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });

interface ClockControlsProps {
  relayUrl: string;
  onOffsetChange: (offsetMs: number) => void;
}

export function ClockControls({ relayUrl, onOffsetChange }: ClockControlsProps): ReactElement {
  const relay = useMemo(() => createDevelopmentRelayClient(relayUrl), [relayUrl]);
  const [status, setStatus] = useState('Connecting…');

  useEffect(() => {
    const intervalId = window.setInterval(() => {
      relay.fetchClockOffset().then(
        (offsetMs) => setStatus(timeFormat.format(Date.now() + offsetMs)),
        () => setStatus(`No relay at ${relayUrl}`),
      );
    }, SECOND_MS);
    return () => window.clearInterval(intervalId);
  }, [relay, relayUrl]);

  return (
    <div className="clock" role="group" aria-label="Clock of both phones and the relay">
      <span className="time">{status}</span>
      {STEPS.map(({ label, advanceMs }) => (
        <button key={label} onClick={() => void relay.advanceClock(advanceMs).then(onOffsetChange)}>
          {label}
        </button>
      ))}
    </div>
  );
}
