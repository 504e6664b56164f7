import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { Screen, ScreenTitle, Sheet } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { CourseList } from './CourseList.js';
import { CourseMap } from './CourseMap.js';
import { FilterSheet } from './FilterSheet.js';
import { NoResults } from './NoResults.js';
import { PlaceBar } from './PlaceBar.js';
import { PlaceChooser } from './PlaceChooser.js';
import { SearchControls } from './SearchControls.js';
import { useCourseSearch } from './useCourseSearch.js';
import { useSearchPlace } from './useSearchPlace.js';
import { ViewToggle } from './ViewToggle.js';

function CityPromptScreen({ searchPlace }) {
  const { t } = useTranslation('discover');
  const { profile } = useSession();
  return (
    <Screen tab eyebrow={t('title')} title={t('place.title')} subtitle={t('place.prompt')}>
      <PlaceChooser searchPlace={searchPlace} defaultText={profile?.city} />
    </Screen>
  );
}

export function DiscoverScreen({ unreadNotificationCount = 0 }) {
  const { t } = useTranslation('discover');
  const searchPlace = useSearchPlace();
  const courseSearch = useCourseSearch(searchPlace.place);
  const { search, updateSearch, clearFilters } = courseSearch;
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openPlaceSheet = () => setOpenSheet('place');

  if (!search && searchPlace.locationStatus !== 'locating') {
    return <CityPromptScreen searchPlace={searchPlace} />;
  }

  const placeLabel = search
    ? t('place.summary', {
        label: searchPlace.place.label ?? t('place.nearby'),
        radiusKm: search.radiusKm,
      })
    : t('place.locating');
  const header = (
    <View>
      <PlaceBar label={placeLabel} onPress={openPlaceSheet} unreadCount={unreadNotificationCount} />
      {isMapVisible ? null : <ScreenTitle title={t('title')} style={styles.title} />}
      <SearchControls courseSearch={courseSearch} onOpenFilters={() => setOpenSheet('filters')} />
    </View>
  );

  return (
    <Screen tab scroll={false} contentStyle={styles.content}>
      {isMapVisible && search ? (
        <>
          {header}
          <CourseMap
            key={`${search.center.lat},${search.center.lng},${search.radiusKm}`}
            search={search}
            onClearFilters={clearFilters}
          />
          <ViewToggle isMapVisible onPress={() => setIsMapVisible(false)} />
        </>
      ) : (
        <CourseList
          search={search}
          header={header}
          onShowMap={() => setIsMapVisible(true)}
          noResults={
            <NoResults
              search={search}
              onClearFilters={clearFilters}
              onUpdateSearch={updateSearch}
              onChoosePlace={openPlaceSheet}
            />
          }
        />
      )}
      {search && openSheet === 'filters' ? (
        <FilterSheet search={search} onApply={updateSearch} onClose={closeSheet} />
      ) : null}
      <Sheet visible={openSheet === 'place'} title={t('place.title')} onClose={closeSheet}>
        <PlaceChooser searchPlace={searchPlace} onChosen={closeSheet} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  title: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
