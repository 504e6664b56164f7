export const TEST_PASSWORD = 'studiolo-dev';

export const TEST_LOGINS = {
  participant: { email: 'participant@studiolo.test', password: TEST_PASSWORD },
  leader: { email: 'leader@studiolo.test', password: TEST_PASSWORD },
  provider: { email: 'provider@studiolo.test', password: TEST_PASSWORD },
  admin: { email: 'admin@studiolo.test', password: TEST_PASSWORD },
};
