import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner, Section, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const APPEARANCE_BY_STATUS = {
  open: { tone: 'primary', icon: Clock },
  refunded: { tone: 'success', icon: CircleCheck },
  dismissed: { tone: 'neutral', icon: Info },
};

export function DisputeStatus({ dispute }) {
  const { t } = useTranslation('account');
  const { formatFullDate } = useFormat();
  const { status, category, description, resolution, refundCents, createdAt, resolvedAt } = dispute;

  return (
    <>
      <Banner
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`problem.statuses.${status}.title`)}
        message={t(`problem.statuses.${status}.message`, { refundCents })}
      />
      {resolution ? (
        <Section title={t('problem.answer')} subtitle={formatFullDate(resolvedAt)} gap={spacing.sm}>
          <Text>{resolution}</Text>
        </Section>
      ) : null}
      <Section title={t('problem.report')} subtitle={formatFullDate(createdAt)} gap={spacing.sm}>
        <Text variant="bodyMedium">{t(`problem.categories.${category}`)}</Text>
        <Text>{description}</Text>
      </Section>
    </>
  );
}
