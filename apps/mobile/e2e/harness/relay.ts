import axios from 'axios';
import type { Envelope } from '../../src/api/types';

/** Reads the relay's queue for one recipient, as its operator could. */
export async function fetchEnvelopes(relayUrl: string, recipientId: string): Promise<Envelope[]> {
  const response = await axios.get(`${relayUrl}/dev/envelopes`, { params: { to: recipientId } });
  return response.data;
}
