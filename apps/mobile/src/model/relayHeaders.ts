/** Part of every request to the relay. iOS would otherwise add the user's preferred languages. */
export const RELAY_HEADERS = { 'Accept-Language': 'en' } as const;
