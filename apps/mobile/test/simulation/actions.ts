import type { Reaction } from '../../src/model/message';
import { DAY_MS, type PairingLifetime, type Timer } from '../../src/model/timer';
import type { FaultEffect, RecordedRequest } from '../relay/faults';

export type Action =
  | { type: 'send'; timer: Timer }
  | { type: 'readAll' | 'resendFailed' }
  | { type: 'deleteForMe' | 'deleteForBoth' | 'edit' | 'duplicateEnvelope'; index: number }
  | { type: 'react'; index: number; reaction: Reaction | null }
  | { type: 'removeContact' | 'createCode' | 'claimCode' }
  | { type: 'setPairingLifetime'; lifetime: PairingLifetime }
  | { type: 'reorderQueue' | 'refuseSends' | 'allowSends' | 'waitForRetries' }
  | { type: 'injectFault'; operation: RecordedRequest['operation']; fault: FaultEffect }
  | {
      type:
        | 'closeSocket'
        | 'makeSocketUnresponsive'
        | 'toggleNetwork'
        | 'toggleRelay'
        | 'toggleBackground';
    }
  | { type: 'restart' | 'exhaustRetries' }
  | { type: 'killAfterWrites'; writeCount: number }
  | { type: 'shiftClock'; deltaMs: number }
  | { type: 'advanceTime'; durationMs: number };

const SEND: Action = { type: 'send', timer: '7d' };
const EDIT: Action = { type: 'edit', index: 0 };

/** Series of actions that independent random steps would almost never produce. */
export const SEQUENCES: ['actor' | 'peer', Action][][] = [
  // The date moves past a pairing's deadline while the app is in the background.
  [
    ['actor', { type: 'setPairingLifetime', lifetime: '1d' }],
    ['actor', { type: 'toggleBackground' }],
    ['actor', { type: 'shiftClock', deltaMs: 2 * DAY_MS }],
    ['actor', { type: 'toggleBackground' }],
  ],
  // The removed side writes offline while its code is claimed.
  [
    ['peer', { type: 'removeContact' }],
    ['actor', { type: 'createCode' }],
    ['actor', { type: 'toggleNetwork' }],
    ['actor', SEND],
    ['peer', { type: 'claimCode' }],
    ['actor', { type: 'toggleNetwork' }],
  ],
  // The remover invites the removed side again.
  [
    ['actor', { type: 'removeContact' }],
    ['actor', { type: 'createCode' }],
    ['peer', { type: 'claimCode' }],
    ['peer', SEND],
  ],
  // The last deletion request is refused for all its retries.
  [
    ['actor', SEND],
    ['actor', { type: 'refuseSends' }],
    ['actor', { type: 'deleteForBoth', index: 0 }],
    ['actor', { type: 'removeContact' }],
    ['actor', { type: 'waitForRetries' }],
    ['actor', { type: 'allowSends' }],
  ],
  // Two edits are delivered before their message.
  [
    ['peer', { type: 'toggleNetwork' }],
    ['actor', SEND],
    ['actor', EDIT],
    ['actor', EDIT],
    ['peer', { type: 'reorderQueue' }],
    ['peer', { type: 'toggleNetwork' }],
  ],
  // An edit is concurrent with the reveal of its message.
  [
    ['actor', { type: 'send', timer: 'afterRead' }],
    ['actor', { type: 'toggleNetwork' }],
    ['actor', EDIT],
    ['peer', { type: 'readAll' }],
    ['actor', { type: 'toggleNetwork' }],
  ],
  // A reaction is delivered before its refused message.
  [
    ['actor', { type: 'toggleNetwork' }],
    ['actor', SEND],
    ['actor', { type: 'react', index: 0, reaction: '👍' }],
    [
      'actor',
      {
        type: 'injectFault',
        operation: 'envelope:send',
        fault: { effect: 'refuse', code: 'unavailable' },
      },
    ],
    ['actor', { type: 'toggleNetwork' }],
  ],
];
