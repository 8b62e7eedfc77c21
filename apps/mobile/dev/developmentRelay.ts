import axios from 'axios';

const TIMEOUT_MS = 10_000;

export interface DevelopmentRelayClient {
  fetchClockOffset(): Promise<number>;
  /** Resolves to the new offset. */
  advanceClock(advanceMs: number): Promise<number>;
  fetchWakeCount(token: string): Promise<number>;
}

/** A client for the routes that only the development relay has. */
export function createDevelopmentRelayClient(relayUrl: string): DevelopmentRelayClient {
  const http = axios.create({ baseURL: `${relayUrl}/dev`, timeout: TIMEOUT_MS });
  return {
    fetchClockOffset: async () => (await http.get<{ offsetMs: number }>('/clock')).data.offsetMs,
    advanceClock: async (advanceMs) =>
      (await http.post<{ offsetMs: number }>('/clock', { advanceMs })).data.offsetMs,
    fetchWakeCount: async (token) =>
      (await http.get<{ wakeCount: number }>(`/wakes/${encodeURIComponent(token)}`)).data.wakeCount,
  };
}
