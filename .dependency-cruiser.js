// Each layer may import only the layers after it.
const APP_LAYERS = ['app', 'screens', 'components', 'hooks', '(store|api)', 'services'];

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-no-higher-layer`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  {
    name: 'base-modules-import-no-layer',
    from: { path: '^src/(terminal|theme|i18n|config)/' },
    to: { path: `^src/(${APP_LAYERS.slice(0, -1).join('|')})/` },
  },
  {
    name: 'product-imports-no-tooling',
    from: {},
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'only-the-entry-point-imports-native',
    from: { pathNot: '^(index\\.js|src/native/)' },
    to: { path: '^src/native/' },
  },
  {
    name: 'terminal-has-no-react',
    from: { path: '^src/terminal/' },
    to: { path: '^node_modules/react(-native)?/' },
  },
  {
    name: 'protocol-is-portable',
    from: { path: '^protocol/' },
    to: { pathNot: '^(protocol/|node_modules/(zod|axios|jwt-decode)/)' },
  },
  { name: 'app-imports-no-agent', from: { path: '^src/' }, to: { path: '^agent/' } },
  { name: 'agent-imports-no-app', from: { path: '^agent/' }, to: { path: '^src/' } },
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
