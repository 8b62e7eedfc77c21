import './fonts.css';
import type { DeviceSettings } from './deviceState';

const DEFAULT_RELAY_URL = 'http://127.0.0.1:8000';

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device');
const relayUrl = parameters.get('relay') ?? import.meta.env.VITE_RELAY_URL ?? DEFAULT_RELAY_URL;
const container = document.getElementById('root')!;

if (deviceName === null) {
  const { renderDashboard } = await import('./dashboard/renderDashboard');
  renderDashboard(container, relayUrl);
} else {
  const settings = JSON.parse(parameters.get('settings') ?? '{}') as Partial<DeviceSettings>;
  const { renderPhone } = await import('./renderPhone');
  await renderPhone(container, { deviceName, relayUrl, settings });
}
