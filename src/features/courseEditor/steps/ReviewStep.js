import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Cover, ListRow, Section } from '../../../components/index.js';
import { formatAddress } from '../../../domain/address.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { radii } from '../../../theme/index.js';
import { useScheduleSummary } from '../../roomSearch/index.js';
import { parseCourseValues, STEP_SCHEMAS } from '../courseFormSchemas.js';
import { skipDates } from '../courseFormValues.js';
import { ReviewNotices } from './ReviewNotices.js';

export function ReviewStep({ editor }) {
  const { t } = useTranslation('courseEditor');
  const { formatMoney } = useFormat();
  const summarizeSchedule = useScheduleSummary();
  const { form, steps, room, course, courseId, cancelledDates } = editor;
  const { values } = form;

  function summarizeRoom() {
    if (!room.roomId) return { title: t('review.noRoom') };
    if (!room.quote) return { title: course?.venueName || t('review.room') };
    const { room: listedRoom, freeSlotCount, totalCents } = room.quote;
    return {
      title: `${listedRoom.title} · ${listedRoom.studioName}`,
      subtitle:
        freeSlotCount > 0
          ? t('review.toBook', { count: freeSlotCount, totalCents })
          : listedRoom.address,
    };
  }

  const summarizers = {
    details: ({ title, categoryId }) => ({ title, subtitle: t(`common:categories.${categoryId}`) }),
    photos: ({ photoIds }) => ({
      title: photoIds.length
        ? t('review.photoCount', { count: photoIds.length })
        : t('review.noPhotos'),
      trailing: (
        <Cover
          photoId={values.photos[0]?.id}
          placeholder={values.photos[0]?.placeholder}
          name={values.categoryId}
          seed={courseId}
          style={styles.cover}
        />
      ),
      chevron: true,
    }),
    schedule: ({ schedule }) => summarizeSchedule(skipDates(schedule, cancelledDates)),
    venue: ({ venue }) => {
      if (!venue) return summarizeRoom();
      const address = formatAddress(venue);
      return venue.name ? { title: venue.name, subtitle: address } : { title: address };
    },
    price: ({ priceCents, capacity }) => ({
      title: priceCents === 0 ? t('common:free') : formatMoney(priceCents),
      subtitle: t('review.capacity', { count: capacity }),
    }),
  };

  return (
    <>
      <ReviewNotices editor={editor} />
      <Section>
        {Object.entries(STEP_SCHEMAS).map(([step, schema]) => {
          const stepInput = schema.safeParse(values).data;
          return (
            <ListRow
              key={step}
              eyebrow={t(`${step}.name`)}
              {...(stepInput ? summarizers[step](stepInput) : { title: t('review.incomplete') })}
              onPress={() => steps.openStep(step)}
            />
          );
        })}
      </Section>
      <Button
        variant="outline"
        icon={Eye}
        label={t('review.preview')}
        disabled={!parseCourseValues(values).input}
        onPress={() => steps.openStep('preview')}
      />
    </>
  );
}

const styles = StyleSheet.create({ cover: { width: 64, height: 48, borderRadius: radii.control } });
