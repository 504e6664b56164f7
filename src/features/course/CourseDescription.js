import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text, TextButton } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

const COLLAPSED_LINE_COUNT = 4;
// More than four lines hold on any phone, so that "Read more" always reveals text.
const COLLAPSIBLE_LENGTH = 220;

export function CourseDescription({ description }) {
  const { t } = useTranslation('course');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > COLLAPSIBLE_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <Section title={t('about')} gap={spacing.xs}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isCollapsible ? (
        <TextButton
          label={t(isExpanded ? 'readLess' : 'readMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
    </Section>
  );
}
