import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import createBabelConfig from '../../babel.config';
import { findDevelopmentModules } from '../../scripts/findDevelopmentModules';

/** Returns the value of __RELAY_URL__ in a bundle built with MAYFLY_RELAY_URL=`setting`. */
function inlineRelayUrl(setting, envName) {
  jest.replaceProperty(process, 'env', { ...process.env, MAYFLY_RELAY_URL: setting });
  const config = createBabelConfig({ env: (name) => name === envName });
  const { code } = transformSync('__RELAY_URL__;', {
    ...config,
    configFile: false,
    filename: 'relayUrl.ts',
  });
  return runInNewContext(code);
}

afterEach(() => jest.restoreAllMocks());

describe('relay URL setting', () => {
  it.each(['https://relay.example.org', ' https://Relay.example.org/ '])(
    'inlines the origin of "%s" in a release bundle',
    (setting) => {
      expect(inlineRelayUrl(setting, 'production')).toBe('https://relay.example.org');
    },
  );

  it.each([undefined, '', 'relay.example.org', 'http://example.org', 'https://example.org/relay'])(
    'fails a release bundle for "%s"',
    (setting) => {
      expect(() => inlineRelayUrl(setting, 'production')).toThrow('MAYFLY_RELAY_URL');
    },
  );

  it('accepts http in a debug bundle', () => {
    expect(inlineRelayUrl('http://localhost:8000', 'development')).toBe('http://localhost:8000');
  });

  it('is optional in a debug bundle', () => {
    expect(inlineRelayUrl(undefined, 'development')).toBeNull();
  });
});

describe('findDevelopmentModules', () => {
  it("reports modules from the app's dev/ and test/", () => {
    const sources = ['/app/src/App.tsx', '/app/dev/main.tsx', '/app/test/fakes/billing.ts'];

    expect(findDevelopmentModules(sources, '/app')).toEqual([
      'dev/main.tsx',
      'test/fakes/billing.ts',
    ]);
  });

  it('ignores directories with those names elsewhere', () => {
    const sources = ['/dev/app/index.js', '/dev/node_modules/library/test/index.js'];

    expect(findDevelopmentModules(sources, '/dev/app')).toEqual([]);
  });
});
