/** `connecting` lasts only for a short first attempt, so that the offline banner does not flash. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';
