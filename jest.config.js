const ESM_PACKAGES = ['kysely', 'uuid', 'fast-check', 'pure-rand'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const coreProject = {
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/{core,db,i18n}/**/*.test.ts', '<rootDir>/test/**/*.test.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = { projects: [coreProject] };
