const { version } = require('../package.json');

module.exports = {
  name: 'Farm Finance (dev)',
  slug: 'organic-farm-finance-dev',
  version,
  scheme: 'farmfinance-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};
