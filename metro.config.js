const { subscribe } = require('node:diagnostics_channel');
const { isIP } = require('node:net');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro neither watches nor bundles these.
const EXCLUDED_DIRECTORIES = ['agent', 'bench', 'dev', 'server', 'test', 'test-results'];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/-]/g, '\\$&')}`);
}

/** A page can reach this port under its own domain name through DNS rebinding, but not as an IP. */
function isAllowedHost(host = '') {
  const hostname = host.replace(/:\d+$/, '').replace(/^\[|\]$/g, '');
  return hostname === 'localhost' || isIP(hostname) !== 0;
}

// React Native's CLI checks Origin but not Host, and serves the checkout's files ahead of any
// middleware that this file can configure.
subscribe('http.server.request.start', ({ request, socket }) => {
  if (!isAllowedHost(request.headers.host)) {
    socket.destroy();
  }
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // These variables are inlined into cached modules.
  cacheVersion: `${process.env.ROAMTAB_RELAY_URL} ${process.env.ROAMTAB_PRIVACY_POLICY_URL}`,
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(buildDirectoryPattern) },
});
