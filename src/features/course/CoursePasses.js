import { useTranslation } from 'react-i18next';

import { usePassesOnSale } from '../../api/booking.js';
import { usePassPurchases } from '../../api/passPurchases.js';
import { Button, ListRow, Section, Text } from '../../components/index.js';

function PassRow({ pass, ticketPriceCents, onBuy }) {
  const { t } = useTranslation('course');
  const { visits, priceCents, validDays } = pass;
  const savingCents = visits * ticketPriceCents - priceCents;

  return (
    <ListRow
      title={t('passes.name', { visits, priceCents })}
      subtitle={t('passes.validity', { count: validDays })}
      trailing={
        onBuy ? (
          <Button
            compact
            variant="outline"
            label={t('passes.buy')}
            accessibilityLabel={t('passes.buyLabel', { visits })}
            onPress={() => onBuy(pass.id)}
          />
        ) : null
      }
    >
      {savingCents > 0 ? (
        <Text variant="supportingMedium" color="success">
          {t('passes.saving', { savingCents })}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Without `onBuy`, the passes are only listed. */
export function CoursePasses({ course, onBuy }) {
  const { t } = useTranslation('course');
  const { data: passes = [] } = usePassesOnSale(course.id);
  const { data: passPurchases = [] } = usePassPurchases();
  if (passes.length === 0) return null;

  const visitsLeft = passPurchases
    .filter(({ courseId }) => courseId === course.id)
    .reduce((total, passPurchase) => total + passPurchase.visitsLeft, 0);

  return (
    <Section
      title={t('passes.title')}
      subtitle={visitsLeft > 0 ? t('passes.visitsLeft', { count: visitsLeft }) : null}
    >
      {passes.map((pass) => (
        <PassRow key={pass.id} pass={pass} ticketPriceCents={course.priceCents} onBuy={onBuy} />
      ))}
    </Section>
  );
}
