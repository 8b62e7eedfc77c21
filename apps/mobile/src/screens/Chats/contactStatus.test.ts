import { HOUR_MS } from '../../model/timer';
import { getContactStatus } from './contactStatus';

const IDLE_CONTACT = {
  pairedAt: 0,
  lastActivityAt: 0,
  lastMessageAt: null,
  lastOutgoingStatus: null,
  pairingExpiresAt: null,
  hasEnded: false,
  hasDraft: false,
  unreadCount: 0,
  pendingCount: 0,
  failedCount: 0,
};

it.each([
  ['No messages yet', {}],
  ['Nothing left here', { lastActivityAt: 1 }],
  ['No new messages', { lastActivityAt: 1, lastMessageAt: 1 }],
  ['Delivered', { lastOutgoingStatus: 'delivered', lastMessageAt: 1 }],
  ['Ends in 1 hour', { pairingExpiresAt: HOUR_MS, lastOutgoingStatus: 'read' }],
  ['Draft', { hasDraft: true, pairingExpiresAt: HOUR_MS }],
  ['Waiting to send', { pendingCount: 1, hasDraft: true }],
  ['Not sent', { failedCount: 1, pendingCount: 1 }],
  ['Not sent · 2 new messages', { failedCount: 1, unreadCount: 2 }],
  ['Connection ended', { hasEnded: true, failedCount: 1 }],
  ['2 new messages', { unreadCount: 2, hasEnded: true }],
])('shows "%s" for %j', (expectedText, fields) => {
  expect(getContactStatus({ ...IDLE_CONTACT, ...fields }, 0).text).toBe(expectedText);
});
