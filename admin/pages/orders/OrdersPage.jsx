import { useTranslation } from 'react-i18next';
import { useNavigate, useSearchParams } from 'react-router';

import { idSchema } from '../../../src/domain/fields.js';
import { Button, Field } from '../../components/controls.jsx';
import { Page } from '../../components/Page.jsx';
import { OrderDetail } from './OrderDetail.jsx';
import { OrderResults } from './OrderResults.jsx';

export function OrdersPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const text = searchParams.get('search') ?? '';

  function submitSearch(event) {
    event.preventDefault();
    const search = new FormData(event.currentTarget).get('search').trim();
    navigate(`/orders?${new URLSearchParams({ search })}`);
  }

  return (
    <Page name="orders" Detail={OrderDetail}>
      <form className="search" role="search" onSubmit={submitSearch}>
        <Field
          key={text}
          label={t('orders.searchLabel')}
          name="search"
          type="search"
          defaultValue={text}
          maxLength={200}
          autoComplete="off"
          autoFocus
        />
        <Button type="submit">{t('orders.search')}</Button>
      </form>
      <OrderResults
        text={text}
        userId={idSchema.safeParse(searchParams.get('user')).data}
        role={searchParams.get('role') === 'seller' ? 'seller' : 'buyer'}
      />
    </Page>
  );
}
