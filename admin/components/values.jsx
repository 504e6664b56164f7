import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useFormat } from '../../src/i18n/useFormat.js';
import { useDocument } from '../api/documents.js';

export function Money({ cents }) {
  return <span className="money">{useFormat().formatMoney(cents)}</span>;
}

/** An instant in the browser's time zone. */
export function Instant({ date, hasTime = true }) {
  const { formatShortDayMonth, formatTime } = useFormat();
  const day = `${formatShortDayMonth(date)} ${date.getFullYear()}`;
  return <time dateTime={date.toISOString()}>{hasTime ? `${day}, ${formatTime(date)}` : day}</time>;
}

export function UserName({ userId }) {
  const { t } = useTranslation();
  const { data: user } = useDocument(`users/${userId}`);
  if (user === undefined) return '…';
  return user?.displayName ?? t('deletedAccount');
}

export function UserEmail({ userId }) {
  const email = useDocument(`users/${userId}`).data?.email;
  return email ? <a href={`mailto:${email}`}>{email}</a> : '–';
}

export function BuyerLink({ userId }) {
  return (
    <Link to={`/orders?user=${userId}`}>
      <UserName userId={userId} />
    </Link>
  );
}

export function SellerLink({ userId }) {
  return (
    <Link to={`/verifications/${userId}?filter=verified`}>
      <UserName userId={userId} />
    </Link>
  );
}

export function SalesLink({ userId }) {
  const { t } = useTranslation();
  return <Link to={`/orders?user=${userId}&role=seller`}>{t('orders.showSales')}</Link>;
}

export function BalanceLink({ userId }) {
  const { t } = useTranslation();
  return <Link to={`/balances/${userId}`}>{t('balances.show')}</Link>;
}

export function OrderLink({ orderId }) {
  const { t } = useTranslation();
  return <Link to={`/orders/${orderId}?search=${orderId}`}>{t('orders.showOrder')}</Link>;
}

/** A gateway can send a `code` that has no text, which is then shown as it is. */
export function ReasonText({ code }) {
  const { t } = useTranslation();
  return t(`reasons.${code ?? 'unknown'}`, { defaultValue: code });
}
