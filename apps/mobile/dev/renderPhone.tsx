import './phone.css';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/App';
import { createPreviewDevice, type PreviewDeviceOptions } from './createPreviewDevice';

export async function renderPhone(
  container: HTMLElement,
  options: PreviewDeviceOptions,
): Promise<void> {
  const { platform, controls } = await createPreviewDevice(options);
  // A phone has its fonts before the first frame; a late font would change measured layouts.
  await Promise.all([...document.fonts].map((font) => font.load()));

  const App = createApp(platform);
  createRoot(container).render(<App />);

  window.deviceControls = controls;
  window.frameElement?.dispatchEvent(new Event('deviceready'));
}
