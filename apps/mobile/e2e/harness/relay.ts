import axios from 'axios';
import type { Envelope } from '../../src/api/types';

/** Reads the relay's queue for one recipient, as its operator could. */
export async function fetchEnvelopes(relayUrl: string, recipientId: string): Promise<Envelope[]> {
  const response = await axios.get(`${relayUrl}/dev/envelopes`, { params: { to: recipientId } });
  return response.data;
}

export type RelayRow = Record<string, string | number | boolean | null>;

/** Every row of every table, by table name, as a copy of the relay's database would hold them. */
export async function fetchRows(relayUrl: string): Promise<Record<string, RelayRow[]>> {
  return (await axios.get(`${relayUrl}/dev/rows`)).data;
}
