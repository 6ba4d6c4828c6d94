const { version } = require('@deskleaf/mobile/package.json');

module.exports = {
  name: 'Deskleaf',
  slug: 'deskleaf-preview',
  version,
  platforms: ['web'],
  web: { output: 'single' },
};
