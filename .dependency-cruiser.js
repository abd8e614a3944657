const APP = '^apps/mobile/src';
const SERVER = '^apps/server/src';
const TEST_FILE = '\\.test\\.tsx?$';

/** Files that match `from` may not import `to`. */
function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to };
}

function forbidAppImports(layers, higherLayers) {
  return forbidImports('app-layers', `${APP}/(${layers})/`, { path: `${APP}/(${higherLayers})/` });
}

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: `${APP}/features/[^/]+$` },
      to: { path: `${APP}/features/[^/]+$`, circular: true },
    },
    forbidImports('core-is-the-lowest-workspace', '^packages/', { path: '^(apps|dev|test|bench)/' }),
    forbidImports('core-has-no-node-import', '^packages/', { dependencyTypes: ['core'] }),
    forbidImports('apps-import-no-dev-code', '^apps/', { path: '^(dev|test|bench)/' }),
    forbidImports('apps-are-independent', '^apps/([^/]+)/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbidImports('dev-imports-no-test-code', '^dev/', { path: '^(test|bench)/' }),
    forbidImports('logic-has-no-ui-import', `^packages/|${APP}/(sync|use-cases|api|storage)/`, {
      path: '^node_modules/(react|react-native[^/]*|expo[^/]*)/',
    }),
    forbidAppImports('features', 'app'),
    forbidAppImports('components', 'app|features'),
    forbidAppImports('sync', 'app|features|components'),
    forbidAppImports('use-cases', 'app|features|components|sync'),
    forbidAppImports('api|storage', 'app|features|components|sync|use-cases'),
    forbidAppImports('platform', 'app|features|components|sync|use-cases|api|storage'),
    forbidImports('routes-call-services', `${SERVER}/modules/.*routes\\.ts$`, {
      path: `${SERVER}/modules/.*queries\\.ts$`,
    }),
    forbidImports('queries-import-only-db', `${SERVER}/modules/.*queries\\.ts$`, {
      path: SERVER,
      pathNot: `${SERVER}/db/`,
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^(apps/mobile|dev/mobile|bench)/(dist|public|\\.expo)/', TEST_FILE] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
