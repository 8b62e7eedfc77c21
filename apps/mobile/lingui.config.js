const { formatter } = require('@lingui/format-po');

/** `locales` must equal `LANGUAGES` in src/model/language.ts. */
module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'ru', 'ar'],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/catalogs/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/generated/**'],
    },
  ],
  catalogsMergePath: '<rootDir>/src/i18n/generated/{locale}',
  compileNamespace: 'ts',
  orderBy: 'origin',
  format: formatter({ lineNumbers: false }),
};
