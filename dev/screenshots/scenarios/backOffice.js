import { TEST_LOGINS } from '../../testLogins.js';

const LEADER_SEARCH_PATH = `/orders?search=${TEST_LOGINS.leader.email}`;

async function openRefundDialog({ page }) {
  await page.locator('.detail-pane input[type=checkbox]:enabled').first().check();
  await page.locator('.detail-pane .button.primary').click();
}

async function openRefundedOrder({ page }) {
  await page.locator('.detail-pane a[href^="#/orders/"]').click();
  await page.locator('.timeline').waitFor();
}

async function openSales({ page }) {
  await page.locator('tbody a').click();
  await page.locator('a[href$="role=seller"]').click();
}

async function openBalance({ page }) {
  await openSales({ page });
  await page.locator('main a[href^="#/balances/"]').click();
  await page.locator('.detail-heading').waitFor();
}

const ADMIN_SCENARIOS = [
  { name: 'verification', path: '/verifications', isRowOpen: true },
  { name: 'orders', path: '/orders' },
  { name: 'order', path: '/failures', isRowOpen: true, steps: openRefundedOrder },
  {
    name: 'refund-dialog',
    path: '/failures',
    isRowOpen: true,
    async steps(controls) {
      await openRefundedOrder(controls);
      await openRefundDialog(controls);
    },
  },
  {
    name: 'chargeback',
    path: '/disputes',
    async steps({ page }) {
      await page.locator('tbody a[href*=chargeback]').click();
      await page.locator('.detail-actions').waitFor();
    },
  },
  { name: 'dispute', path: '/disputes', isRowOpen: true },
  { name: 'report', path: '/reports', isRowOpen: true },
  { name: 'failed-job', path: '/failures?filter=jobs', isRowOpen: true },
  { name: 'balance', path: '/balances', isRowOpen: true },
  {
    name: 'repayment-dialog',
    path: '/balances',
    isRowOpen: true,
    steps: ({ page }) => page.locator('.detail-pane .button.primary').click(),
  },
  { name: 'seller-sales', path: LEADER_SEARCH_PATH, steps: openSales },
  { name: 'balance-without-debt', path: LEADER_SEARCH_PATH, steps: openBalance },
  { name: 'audit-log', path: '/audit', isRowOpen: true },
  { name: 'empty', path: '/disputes?filter=dismissed' },
  { name: 'loading', path: '/orders', state: 'loading' },
  { name: 'error', path: '/orders', state: 'error' },
];

export default [
  { name: 'sign-in' },
  { name: 'no-access', login: 'participant' },
  ...ADMIN_SCENARIOS.map((scenario) => ({ ...scenario, login: 'admin' })),
];
