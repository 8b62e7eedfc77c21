/** All identities share one WebSocket, which holds 256 and needs spare namespaces for new ones. */
export const MAX_ALIAS_COUNT = 200;
