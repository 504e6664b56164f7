import { useRouter } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoomSearch } from '../../api/roomSearch.js';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  ErrorState,
  QueryContent,
  Section,
  SkeletonRows,
  Text,
} from '../../components/index.js';
import { usePlaceSuggestions } from '../places/index.js';
import { RoomResultRow } from './RoomResultRow.js';
import { useRoomChoiceStore } from './useRoomChoiceStore.js';

const PAGE_SIZE = 10;

function ResultSections({ quotes, chosenRoomId }) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const viewQuote = useRoomChoiceStore((state) => state.viewQuote);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleQuotes = quotes.slice(0, visibleCount);
  const quotesBySection = {
    free: visibleQuotes.filter(({ conflicts }) => conflicts.length === 0),
    mostlyFree: visibleQuotes.filter(({ conflicts }) => conflicts.length > 0),
  };

  const openRoom = useCallback(
    (quote) => {
      viewQuote(quote);
      router.push(`/room/${quote.room.id}?mode=choose`);
    },
    [router, viewQuote],
  );

  return (
    <>
      {Object.entries(quotesBySection)
        .filter(([, sectionQuotes]) => sectionQuotes.length > 0)
        .map(([section, sectionQuotes]) => (
          <Section key={section} title={t(`roomSearch.sections.${section}`)}>
            {sectionQuotes.map((quote) => (
              <RoomResultRow
                key={quote.room.id}
                quote={quote}
                isChosen={quote.room.id === chosenRoomId}
                onPress={openRoom}
              />
            ))}
          </Section>
        ))}
      {quotes.length > visibleCount ? (
        <Button
          variant="ghost"
          label={t('roomSearch.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}

/**
 * The rooms near `place` (`{ text, coordinates }`; without coordinates, the best match of the text)
 * that fit `capacity` and `schedule`. `onChoose(quote)` follows a choice on Room detail.
 */
export function RoomSearchResults({
  place,
  capacity,
  schedule,
  courseId,
  chosenRoomId,
  emptyAction,
  onChoose,
}) {
  const { t } = useTranslation('courseEditor');
  const suggestions = usePlaceSuggestions(place.coordinates ? '' : place.text);
  const center = place.coordinates ?? suggestions.candidates[0];
  const coordinates = center && { lat: center.lat, lng: center.lng };
  const isComplete = Boolean(coordinates && capacity);
  const searchQuery = useRoomSearch(
    isComplete ? { coordinates, capacity, schedule, courseId } : null,
  );
  const chosenQuote = useRoomChoiceStore((state) => state.chosenQuote);
  const clearChoice = useRoomChoiceStore((state) => state.clearChoice);
  const skeleton = <SkeletonRows count={3} leading="cover" />;

  useEffect(() => {
    if (!chosenQuote) return;
    clearChoice();
    onChoose(chosenQuote);
  }, [chosenQuote, clearChoice, onChoose]);

  if (!coordinates && suggestions.isLoading) return skeleton;
  if (!coordinates && suggestions.error) return <ErrorState error={suggestions.error} />;
  if (!isComplete) return <Text color="textMuted">{t('roomSearch.incomplete')}</Text>;

  return (
    <QueryContent query={searchQuery} skeleton={skeleton}>
      {(quotes) =>
        quotes.length === 0 ? (
          <EmptyState
            icon={DoorClosed}
            title={t('roomSearch.empty.title')}
            message={t('roomSearch.empty.message', { count: capacity })}
            action={{ ...emptyAction, variant: 'outline' }}
          />
        ) : (
          <>
            <ConnectionBanner query={searchQuery} />
            <ResultSections quotes={quotes} chosenRoomId={chosenRoomId} />
          </>
        )
      }
    </QueryContent>
  );
}
