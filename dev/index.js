// The condition is inside require(), so that each bundle contains only its own entry.
require(process.env.EXPO_OS === 'web' ? './browser.js' : './phone.js');
