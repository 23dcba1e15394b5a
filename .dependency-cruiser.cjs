const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('shipped-code-to-tooling', {}, { path: '^(dev|test|bench|scripts)/' }),
    forbidImport(
      'app-to-native-adapters',
      { path: '^src/', pathNot: '^src/device/native/' },
      { path: '^src/device/native/' },
    ),
    forbidImport('app-to-server', { path: '^src/' }, { path: '^server/' }),
    forbidImport('server-to-app', { path: '^server/' }, { path: '^src/' }),
    forbidImport('contract-to-callers', { path: '^contract/' }, { path: '^(src|server)/' }),
    forbidImport('phone-to-node', { path: '^(src|contract)/' }, { dependencyTypes: ['core'] }),
    forbidImport(
      'shared-ui-to-screens',
      { path: '^src/(components|hooks|theme|i18n)/' },
      { path: '^src/(screens|navigation)/' },
    ),
    forbidImport(
      'services-to-ui',
      { path: '^src/services/' },
      { path: '^src/(screens|navigation|components|hooks|theme)/|node_modules/react(-native)?/' },
    ),
    forbidImport(
      'device-to-app',
      { path: '^src/device/' },
      { path: '^src/(screens|navigation|components|hooks|services)/' },
    ),
    forbidImport('circular-import', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
