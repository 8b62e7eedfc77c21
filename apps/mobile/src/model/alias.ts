/**
 * All identities share one WebSocket, whose 256 namespaces must leave some free for new aliases.
 */
export const MAX_ALIAS_COUNT = 200;
