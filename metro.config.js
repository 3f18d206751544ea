const { isIP } = require('node:net');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro neither watches nor serves these. `.dev` holds the dev secrets.
const EXCLUDED_DIRECTORIES = ['.dev', 'agent', 'bench', 'dev', 'server', 'test', 'test-results'];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/-]/g, '\\$&')}`);
}

/** A page can reach this port under its own domain name through DNS rebinding, but not as an IP. */
function isAllowedHost(host = '') {
  const hostname = host.replace(/:\d+$/, '').replace(/^\[|\]$/g, '');
  return hostname === 'localhost' || isIP(hostname) !== 0;
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The relay's address is inlined into cached modules.
  cacheVersion: process.env.ROAMTAB_RELAY_URL ?? 'default',
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(buildDirectoryPattern) },
  server: {
    // React Native's own middleware checks Origin.
    enhanceMiddleware: middleware => (request, response, next) =>
      isAllowedHost(request.headers.host)
        ? middleware(request, response, next)
        : response.writeHead(403).end('The Host header must be localhost or an IP address.'),
  },
});
