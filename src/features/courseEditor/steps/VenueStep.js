import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner, Panel, SegmentedControl } from '../../../components/index.js';
import { isRentableSchedule } from '../../../domain/rooms.js';
import { PlaceField, VenueFields } from '../../places/index.js';
import { RoomOrderStatus, RoomSearchResults } from '../../roomSearch/index.js';
import { capacityInputSchema, scheduleInputSchema } from '../courseFormSchemas.js';
import { skipDates } from '../courseFormValues.js';
import { CapacityField } from './CapacityField.js';

function RoomFields({ editor: { form, courseId, steps, room }, scrollRef }) {
  const { t } = useTranslation('courseEditor');
  const { values } = form;
  const schedule = scheduleInputSchema.safeParse(values.schedule).data;
  const editScheduleAction = {
    label: t('venue.changeSchedule'),
    onPress: () => steps.openStep('schedule'),
  };

  function chooseRoom(quote) {
    const conflictDates = quote.conflicts.map(({ date }) => date);
    form.setValues({
      ...values,
      roomId: quote.room.id,
      schedule: skipDates(values.schedule, conflictDates),
    });
    steps.goForward();
  }

  if (!schedule || !isRentableSchedule(schedule)) {
    return <Banner message={t('venue.notRentable')} action={editScheduleAction} />;
  }
  return (
    <>
      {room.latestOrder && !room.roomId ? <RoomOrderStatus order={room.latestOrder} /> : null}
      <PlaceField
        label={t('venue.near')}
        value={values.roomSearch.text}
        scrollRef={scrollRef}
        onChangeText={(text) => form.setFieldValue('roomSearch', { text, coordinates: null })}
        onSelect={({ label, lat, lng }) =>
          form.setFieldValue('roomSearch', { text: label, coordinates: { lat, lng } })
        }
      />
      <CapacityField form={form} />
      <RoomSearchResults
        place={values.roomSearch}
        capacity={capacityInputSchema.safeParse(values.capacity).data}
        schedule={schedule}
        courseId={courseId}
        chosenRoomId={values.roomId}
        emptyAction={editScheduleAction}
        onChoose={chooseRoom}
      />
    </>
  );
}

export function VenueStep({ editor, scrollRef }) {
  const { t } = useTranslation('courseEditor');
  const { form, course, room, isPublished } = editor;

  if (room.isFixed) {
    return (
      <>
        <Panel
          icon={Lock}
          title={course.venueName || room.latestOrder.studioName}
          message={t('venue.fixed')}
        />
        {room.latestOrder ? <RoomOrderStatus order={room.latestOrder} /> : null}
      </>
    );
  }
  return (
    <>
      {isPublished ? null : (
        <SegmentedControl
          label={t('venue.type')}
          options={['own', 'room'].map((value) => ({ value, label: t(`venue.${value}`) }))}
          value={form.values.venueType}
          onChange={(venueType) => form.setFieldValue('venueType', venueType)}
        />
      )}
      {form.values.venueType === 'own' ? (
        <VenueFields form={form} name="venue" />
      ) : (
        <RoomFields editor={editor} scrollRef={scrollRef} />
      )}
    </>
  );
}
