import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRequestId, useOperation } from '../../api/index.js';
import {
  Button,
  ConfirmSheet,
  FormChoiceField,
  FormDateField,
  FormError,
  FormTimeField,
  Sheet,
  showToast,
  useZodForm,
} from '../../components/index.js';
import { roomBlockSchema, SLOT_STEP_MINUTES } from '../../domain/rooms.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { createDefaultHours, moveHours } from './blockHours.js';

/** Open while mounted. Calls `onBlocked(date)` after a save. */
export function BlockHoursSheet({ rooms, roomId, date, today, onBlocked, onClose }) {
  const { t } = useTranslation('roomBookings');
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  const [initialValues] = useState(() => ({
    blockId: createRequestId(),
    roomId: room.id,
    ...createDefaultHours({ date, now: new Date(), timeZone: room.timeZone }),
  }));
  const blockHours = useOperation('blockRoomHours');
  const form = useZodForm({
    schema: roomBlockSchema,
    initialValues,
    async onSubmit(values) {
      await blockHours.mutateAsync(values);
      showToast(t('block.saved'));
      onBlocked(values.date);
    },
  });

  return (
    <Sheet
      visible
      title={t('block.title')}
      message={t('block.message')}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('block.save')} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {rooms.length > 1 ? (
        <FormChoiceField
          form={form}
          name="roomId"
          label={t('block.room')}
          options={rooms.map(({ id, title }) => ({ value: id, label: title }))}
        />
      ) : null}
      <FormDateField form={form} name="date" label={t('block.date')} minimumDate={today} />
      <View style={styles.times}>
        <FormTimeField
          form={form}
          name="start"
          label={t('block.start')}
          minuteInterval={SLOT_STEP_MINUTES}
          onChange={(start) => form.setValues({ ...form.values, ...moveHours(form.values, start) })}
          style={styles.time}
        />
        <FormTimeField
          form={form}
          name="end"
          label={t('block.end')}
          minuteInterval={SLOT_STEP_MINUTES}
          style={styles.time}
        />
      </View>
    </Sheet>
  );
}

/** Open while mounted. `entry` is the calendar entry of a block. */
export function UnblockSheet({ entry: { source: block, roomTitle }, onClose }) {
  const { t } = useTranslation('roomBookings');
  const { formatDateTimeRange } = useFormat();
  const unblockHours = useOperation('unblockRoomHours', { onSuccess: onClose });

  return (
    <ConfirmSheet
      visible
      title={t('block.removeTitle')}
      message={t('block.removeMessage', {
        roomTitle,
        times: formatDateTimeRange(block.start, block.end, block.timeZone),
      })}
      confirmLabel={t('block.remove')}
      cancelLabel={t('block.keep')}
      loading={unblockHours.isPending}
      error={unblockHours.error}
      onConfirm={() => unblockHours.mutate({ blockId: block.id })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});
