module.exports = {
  ...require('../phone/app.config'),
  platforms: ['web'],
  web: { output: 'single' },
};
