// Describes the dev bundle only. The native development build comes from the root app.config.js.
export default {
  name: 'Studiolo',
  slug: 'studiolo',
  scheme: 'studiolo',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};
