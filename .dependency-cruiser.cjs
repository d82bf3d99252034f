const deviceLibraries = [
  '@react-native-async-storage',
  '@react-native-community',
  '@react-native-firebase',
  '@shopify/react-native-skia',
  'react-native-(contacts|file-access|get-random-values|image-picker|keychain|localize|permissions|share)',
];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', '^', { circular: true }),
    forbidImports('shipped-code-imports-no-tooling', '^(contract|server|app|console|production)/', {
      path: '^(dev|test|bench)/',
    }),
    forbidImports('workspaces-share-only-the-contract', '^(contract|server|app|console)/', {
      path: '^(server|app|console|production)/',
      pathNot: '^$1/',
    }),
    forbidImports('shared-directories-import-no-feature', '^(server|app)/src/(?!features/)[^/]+/', {
      path: '^$1/src/features/',
    }),
    forbidImports('app-gets-its-device-from-the-entry-point', '^app/src/', {
      path: ['^app/native/', `node_modules/(${deviceLibraries.join('|')})/`],
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
