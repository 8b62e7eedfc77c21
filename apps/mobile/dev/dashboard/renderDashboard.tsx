import './dashboard.css';
import { createRoot } from 'react-dom/client';
import { Dashboard } from './Dashboard';

export function renderDashboard(container: HTMLElement, relayUrl: string): void {
  createRoot(container).render(<Dashboard relayUrl={relayUrl} />);
}
