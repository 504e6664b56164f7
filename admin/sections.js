import {
  BadgeCheck,
  Flag,
  ReceiptText,
  Scale,
  ScrollText,
  TrendingDown,
  TriangleAlert,
} from 'lucide-react';

import {
  BALANCE_LISTS,
  DISPUTE_LISTS,
  FAILURE_LISTS,
  REPORT_LISTS,
  VERIFICATION_LISTS,
} from './api/lists.js';
import { AuditLogPage } from './pages/AuditLogPage.jsx';
import { BalancesPage } from './pages/BalancesPage.jsx';
import { DisputesPage } from './pages/DisputesPage.jsx';
import { FailuresPage } from './pages/failures/FailuresPage.jsx';
import { OrdersPage } from './pages/orders/OrdersPage.jsx';
import { ReportsPage } from './pages/ReportsPage.jsx';
import { VerificationsPage } from './pages/VerificationsPage.jsx';

/** `name` is the route and the text key. The sidebar shows the document count of `openLists`. */
export const SECTIONS = [
  {
    name: 'verifications',
    Icon: BadgeCheck,
    Component: VerificationsPage,
    openLists: [VERIFICATION_LISTS.review],
  },
  { name: 'orders', Icon: ReceiptText, Component: OrdersPage, openLists: [] },
  { name: 'disputes', Icon: Scale, Component: DisputesPage, openLists: [DISPUTE_LISTS.open] },
  { name: 'reports', Icon: Flag, Component: ReportsPage, openLists: [REPORT_LISTS.open] },
  {
    name: 'failures',
    Icon: TriangleAlert,
    Component: FailuresPage,
    openLists: Object.values(FAILURE_LISTS),
  },
  {
    name: 'balances',
    Icon: TrendingDown,
    Component: BalancesPage,
    openLists: [BALANCE_LISTS.negative],
  },
  { name: 'audit', Icon: ScrollText, Component: AuditLogPage, openLists: [] },
];
