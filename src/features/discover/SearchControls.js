import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, IconButton, SearchField } from '../../components/index.js';
import { CATEGORY_IDS } from '../../domain/categories.js';
import { MAX_TITLE_LENGTH } from '../../domain/limits.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { listFilterChips } from './listFilterChips.js';

/** `courseSearch` is the result of useCourseSearch. */
export function SearchControls({ courseSearch, onOpenFilters }) {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const { search, filters, typedText, setTypedText, updateSearch } = courseSearch;
  const filterChips = listFilterChips(filters, { t, format });

  return (
    <View>
      <View style={styles.searchRow}>
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('searchPlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          style={styles.searchField}
        />
        <IconButton
          variant="square"
          icon={SlidersHorizontal}
          label={t('filters.title')}
          badgeCount={filterChips.length}
          disabled={!search}
          onPress={onOpenFilters}
        />
      </View>
      <ChipGroup scroll>
        {[null, ...CATEGORY_IDS].map((categoryId) => (
          <Chip
            key={categoryId ?? 'all'}
            label={categoryId ? t(`common:categories.${categoryId}`) : t('allCategories')}
            selected={filters.categoryId === categoryId}
            onPress={() => updateSearch({ categoryId })}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        {filterChips.map(({ id, label, changes }) => (
          <Chip
            key={id}
            removable
            label={label}
            accessibilityLabel={t('chips.remove', { label })}
            onPress={() => updateSearch(changes)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  searchField: { flex: 1 },
});
