/** Fails if a source map of `npm run bundle` lists a module that must not ship. */
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;
/** Proves that module paths have the form that `DEVELOPMENT_MODULE_PATTERN` expects. */
const REQUIRED_MODULE = '/src/root.tsx';

function readModulePaths(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap((mapPath) => {
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
    return sourceMap.sources;
  });
}

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes(REQUIRED_MODULE)) {
    throw new Error(`the ${platform} source map in dist/ does not list ${REQUIRED_MODULE}`);
  }
  const developmentModules = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentModules.length > 0) {
    throw new Error(`the ${platform} bundle contains development modules: ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, test/, e2e/ or scripts/`);
}
