import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceSettings } from '../deviceState';
import { captureQrCode } from './captureQrCode';
import { Select, Switch } from './fields';
import type { Phone } from './PhoneFrame';

/** How long the other phone's QR code stays in front of the camera. */
const SCAN_DURATION_MS = 3000;

const PERMISSIONS: { name: DeviceSettings['deniedPermissions'][number]; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'microphone', label: 'Microphone' },
  { name: 'library', label: 'Photo library' },
  { name: 'notifications', label: 'Notifications' },
];

const SYSTEM_EVENT_LABELS = {
  copy: 'Copied',
  share: 'Shared',
  openFile: 'Opened file',
  openUrl: 'Opened link',
  settings: 'Opened system settings',
};

interface DevicePanelProps {
  title: string;
  phone: Phone;
  otherPhone: Phone | null;
}

export function DevicePanel({ title, phone, otherPhone }: DevicePanelProps): ReactElement {
  const { store } = phone.controls;
  const state = useStore(store);

  function scanOtherPhone(): void {
    store.setState({ cameraImageUrl: otherPhone && captureQrCode(otherPhone.window) });
    window.setTimeout(() => store.setState({ cameraImageUrl: null }), SCAN_DURATION_MS);
  }

  function openOtherPhonesLink(): void {
    const sharedText = otherPhone?.controls.store.getState().systemEvent?.text ?? '';
    const [url] = /mayfly:\S+/.exec(sharedText) ?? [];
    if (url) store.setState({ openedLink: { url } });
  }

  function restartWith(settings: Partial<DeviceSettings>): void {
    store.setState(settings);
    phone.window.location.reload();
  }

  function setPermission(name: (typeof PERMISSIONS)[number]['name'], isGranted: boolean): void {
    const otherNames = state.deniedPermissions.filter((deniedName) => deniedName !== name);
    store.setState({ deniedPermissions: isGranted ? otherNames : [...otherNames, name] });
  }

  return (
    <>
      <h2>{title}</h2>

      <section>
        <Switch
          label="Network"
          isOn={state.isOnline}
          onChange={(isOnline) => store.setState({ isOnline })}
        />
        <Switch
          label="In the foreground"
          isOn={state.appState === 'active'}
          onChange={(isActive) => store.setState({ appState: isActive ? 'active' : 'background' })}
        />
        <div className="actions">
          <button onClick={scanOtherPhone}>Scan the other phone</button>
          <button onClick={openOtherPhonesLink}>Open its shared link</button>
          <button onClick={() => void phone.controls.fireWake()}>Wake now</button>
          <button onClick={() => phone.window.location.reload()}>Restart app</button>
        </div>
      </section>

      <section>
        <h3 className="label">Build</h3>
        <Select
          label="Platform"
          value={state.operatingSystem}
          optionLabels={{ android: 'Android', ios: 'iOS' }}
          onChange={(operatingSystem) => restartWith({ operatingSystem })}
        />
        <Switch
          label="Push service"
          isOn={state.hasPushService}
          onChange={(hasPushService) => restartWith({ hasPushService })}
        />
        <Switch
          label="Billing"
          isOn={state.hasStore}
          onChange={(hasStore) => restartWith({ hasStore })}
        />
      </section>

      <section>
        <h3 className="label">System</h3>
        <Select
          label="Language"
          value={state.phoneLanguageTag}
          optionLabels={{
            'en-GB': 'English (UK)',
            'en-US': 'English (US)',
            'es-MX': 'Spanish',
            'ru-RU': 'Russian',
            'ar-EG': 'Arabic',
          }}
          onChange={(phoneLanguageTag) => store.setState({ phoneLanguageTag })}
        />
        <Switch
          label="24-hour clock"
          isOn={state.uses24HourClock}
          onChange={(uses24HourClock) => store.setState({ uses24HourClock })}
        />
        <Select
          label="Store"
          value={state.billingResult}
          optionLabels={{
            success: 'Approves',
            slow: 'Is slow',
            cancelled: 'Is cancelled',
            refused: 'Refuses',
            unavailable: 'Is unreachable',
          }}
          onChange={(billingResult) => store.setState({ billingResult })}
        />
        <Switch
          label="Earlier purchase"
          isOn={state.hasEarlierPurchase}
          onChange={(hasEarlierPurchase) => store.setState({ hasEarlierPurchase })}
        />
        <Select
          label="Biometrics"
          value={state.authenticationResult}
          optionLabels={{ authenticated: 'Accept', rejected: 'Reject', unavailable: 'Not set up' }}
          onChange={(authenticationResult) => store.setState({ authenticationResult })}
        />
        <Switch
          label="New fingerprint"
          isOn={state.hasEnrolmentChanged}
          onChange={(hasEnrolmentChanged) => store.setState({ hasEnrolmentChanged })}
        />
        <Select
          label="Scanner"
          value={state.camera}
          optionLabels={{
            simulated: 'Simulated',
            webcam: 'Webcam',
            broken: 'Broken',
            crashing: 'Crashes',
          }}
          onChange={(camera) => store.setState({ camera })}
        />
        <Switch
          label="Screen reader"
          isOn={state.isScreenReaderEnabled}
          onChange={(isScreenReaderEnabled) => store.setState({ isScreenReaderEnabled })}
        />
        <Switch
          label="Disk full"
          isOn={state.isDiskFull}
          onChange={(isDiskFull) => store.setState({ isDiskFull })}
        />
        <Switch
          label="Keystore fails"
          isOn={state.isKeyStoreFailing}
          onChange={(isKeyStoreFailing) => store.setState({ isKeyStoreFailing })}
        />
      </section>

      <section>
        <h3 className="label">Permissions</h3>
        {PERMISSIONS.map(({ name, label }) => (
          <Switch
            key={name}
            label={label}
            isOn={!state.deniedPermissions.includes(name)}
            onChange={(isGranted) => setPermission(name, isGranted)}
          />
        ))}
        <Switch
          label="Background activity"
          isOn={state.arePeriodicWakesAllowed}
          onChange={(arePeriodicWakesAllowed) => store.setState({ arePeriodicWakesAllowed })}
        />
        <Switch
          label="Battery exemption"
          isOn={!state.isBatteryOptimized}
          onChange={(isExempt) => store.setState({ isBatteryOptimized: !isExempt })}
        />
      </section>

      <div className="events" role="status">
        {state.notification !== null && (
          <button className="event" onClick={() => store.setState({ appState: 'active' })}>
            <span className="label">Notification</span>
            {state.notification}
          </button>
        )}
        {state.ongoingNotification !== null && (
          <p className="event">
            <span className="label">Foreground service</span>
            {state.ongoingNotification}
          </p>
        )}
        {state.systemEvent !== null && (
          <p className="event">
            <span className="label">{SYSTEM_EVENT_LABELS[state.systemEvent.kind]}</span>
            {state.systemEvent.text}
          </p>
        )}
      </div>
    </>
  );
}
