/** Returns the origin in MAYFLY_RELAY_URL, or null if a debug build leaves it unset. */
function readRelayUrl(isRelease) {
  const setting = process.env.MAYFLY_RELAY_URL?.trim() ?? '';
  if (setting === '' && !isRelease) return null;

  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(setting) ? new URL(setting) : null;
  // Socket.IO would take a path for a namespace, so only an origin is accepted.
  if (!url || !protocols.includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `MAYFLY_RELAY_URL="${setting}" must be an origin with protocol ${protocols.join(' or ')} ` +
        'and no path, such as https://relay.example.org',
    );
  }
  return url.origin;
}

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    ['transform-define', { __RELAY_URL__: readRelayUrl(api.env('production')) }],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
});
