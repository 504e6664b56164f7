import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SummaryRow, Text } from '../../components/index.js';
import { addMonthsToMonth, withDefaultAmounts } from '../../domain/finance.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { AmountBreakdown } from './AmountBreakdown.js';

function MonthBreakdown({ totals }) {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormat();
  const { netCents, rentCents } = totals;

  return (
    <>
      <AmountBreakdown totals={totals} totalLabel={t('amounts.net')} totalCents={netCents}>
        {rentCents === 0 ? null : (
          <>
            <SummaryRow
              label={t('amounts.rent')}
              amount={formatMoney(-rentCents)}
              variant="muted"
            />
            <SummaryRow label={t('amounts.afterRent')} amount={formatMoney(netCents - rentCents)} />
          </>
        )}
      </AmountBreakdown>
      <Text variant="label" color="textMuted" role="heading" style={styles.subjectsHeading}>
        {t('revenue.bySubject')}
      </Text>
    </>
  );
}

/** `revenue` is the result of `useRevenue`. */
export function MonthSummary({ revenue }) {
  const { t } = useTranslation('finance');
  const { formatMonthYear } = useFormat();
  const { month, currentMonth, selectMonth, totals } = revenue;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="section" role="heading" style={styles.month}>
          {formatMonthYear(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('revenue.previousMonth')}
          onPress={() => selectMonth(addMonthsToMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('revenue.nextMonth')}
          disabled={month === currentMonth}
          onPress={() => selectMonth(addMonthsToMonth(month, 1))}
        />
      </View>
      {totals ? <MonthBreakdown totals={withDefaultAmounts(totals)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  month: { flex: 1 },
  subjectsHeading: { marginTop: spacing.lg },
});
