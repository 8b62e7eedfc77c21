/** Forbids import cycles, type-only ones included. eslint.config.mjs enforces the layers. */
export default {
  forbidden: [
    { name: 'no-module-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-service-cycle',
      comment: 'Two directories under services/ must not import each other.',
      severity: 'error',
      scope: 'folder',
      from: { path: '/src/services/' },
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^apps/mobile/src/',
    exclude: '\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
  },
};
