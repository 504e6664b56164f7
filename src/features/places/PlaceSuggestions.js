import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { spacing } from '../../theme/index.js';
import { usePlaceSuggestions } from './usePlaceSuggestions.js';

/** The places that match `text` as rows, or one line that says why there are none. */
export function PlaceSuggestions({ text, onSelect, maxCount = 5 }) {
  const { t, i18n } = useTranslation('auth');
  const { candidates, isLoading, isEmpty, error } = usePlaceSuggestions(text);

  function getStatusText() {
    if (isLoading) return t('places.searching');
    if (error) return describeError(i18n, error);
    return isEmpty ? t('places.empty') : null;
  }

  if (candidates.length === 0) {
    const statusText = getStatusText();
    return statusText ? (
      <Text variant="supporting" color="textMuted" aria-live="polite" style={styles.status}>
        {statusText}
      </Text>
    ) : null;
  }

  return (
    <View>
      {candidates.slice(0, maxCount).map((candidate) => (
        <ListRow
          key={candidate.label}
          icon={MapPin}
          title={candidate.label}
          subtitle={candidate.countryNames[i18n.language]}
          chevron={false}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.sm } });
