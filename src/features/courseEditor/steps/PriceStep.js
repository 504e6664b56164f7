import { useTranslation } from 'react-i18next';

import { useFeeSchedule } from '../../../api/feeSchedule.js';
import { Banner, MoneyField, Skeleton, SkeletonGroup, Text } from '../../../components/index.js';
import { radii } from '../../../theme/index.js';
import { capacityInputSchema, priceInputSchema } from '../courseFormSchemas.js';
import { CapacityField } from './CapacityField.js';
import { ClassResult } from './ClassResult.js';
import { FieldRow } from './FieldRow.js';
import { PayoutCalculator } from './PayoutCalculator.js';

const CALCULATOR_HEIGHT = 172;

export function PriceStep({ editor: { form, room, isPublished } }) {
  const { t } = useTranslation('courseEditor');
  const feeQuery = useFeeSchedule();
  const priceCents = priceInputSchema.safeParse(form.values.priceCents).data ?? null;
  const capacity = capacityInputSchema.safeParse(form.values.capacity).data ?? null;
  const feeSchedule = feeQuery.data;

  return (
    <>
      <FieldRow>
        <MoneyField form={form} name="priceCents" label={t('price.label')} />
        <CapacityField form={form} />
      </FieldRow>
      {feeSchedule ? <PayoutCalculator priceCents={priceCents} feeSchedule={feeSchedule} /> : null}
      {feeQuery.isLoading ? (
        <SkeletonGroup>
          <Skeleton height={CALCULATOR_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
      ) : null}
      {!feeSchedule && !feeQuery.isLoading ? (
        <Banner
          message={t('price.feesUnavailable')}
          action={{ label: t('common:actions.retry'), onPress: () => feeQuery.refetch() }}
        />
      ) : null}
      <Text variant="supporting" color="textMuted">
        {t(isPublished ? 'price.publishedHint' : 'price.hint')}
      </Text>
      {feeSchedule && priceCents !== null && capacity !== null ? (
        <ClassResult
          priceCents={priceCents}
          capacity={capacity}
          feeSchedule={feeSchedule}
          quote={room.quote}
        />
      ) : null}
    </>
  );
}
