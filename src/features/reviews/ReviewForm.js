import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { queryKeys, useOperation, useSession } from '../../api/index.js';
import {
  Button,
  CourseCover,
  Field,
  FormError,
  FormTextField,
  ListRow,
  Screen,
  showToast,
  Stars,
  Text,
  useDiscardGuard,
  useLeaveScreen,
  useZodForm,
} from '../../components/index.js';
import { MAX_REVIEW_LENGTH } from '../../domain/limits.js';
import { reviewSchema } from '../../domain/reviews.js';
import { useServices } from '../../services/ServicesProvider.js';
import { radii, spacing } from '../../theme/index.js';

function CourseRow({ course }) {
  const { t } = useTranslation();
  const cover = <CourseCover course={course} style={styles.cover} />;
  return (
    <ListRow leading={cover} title={course.title} subtitle={t(`categories.${course.categoryId}`)} />
  );
}

function StarsField({ form }) {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();
  const { stars } = form.values;

  function selectStars(selectedStars) {
    haptics.notifySelection();
    form.setFieldValue('stars', selectedStars);
  }

  return (
    <Field error={form.getFieldError('stars')}>
      <View style={styles.stars}>
        <Stars value={stars} onChange={selectStars} />
        <Text variant="numeral" color={stars ? 'primary' : 'textMuted'}>
          {t(stars ? `form.starLabels.${stars}` : 'form.prompt')}
        </Text>
      </View>
    </Field>
  );
}

/** `review` is the user's earlier review, or null. */
export function ReviewForm({ course, review }) {
  const { t } = useTranslation('reviews');
  const leaveScreen = useLeaveScreen(`/course/${course.id}`);
  const { profile } = useSession();
  const saveReview = useOperation('saveReview', {
    invalidates: [
      queryKeys.reviews('list', course.id),
      queryKeys.publicProfiles(course.leaderId),
      queryKeys.discover('list'),
    ],
  });
  const form = useZodForm({
    schema: reviewSchema,
    initialValues: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    async onSubmit(values) {
      await saveReview.mutateAsync({ courseId: course.id, ...values });
      showToast(t('form.saved'));
      allowLeaving();
      leaveScreen();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);
  // Not `review`, which arrives from the server while a first review is still being submitted.
  const isEditing = form.initialValues.stars > 0;

  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={t(isEditing ? 'form.save' : 'form.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t(isEditing ? 'form.editTitle' : 'form.title')} footer={footer}>
      <CourseRow course={course} />
      <StarsField form={form} />
      <FormTextField
        form={form}
        name="text"
        optional
        multiline
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        hint={t('form.length', { length: form.values.text.length, limit: MAX_REVIEW_LENGTH })}
      />
      <Text variant="supporting" color="textMuted">
        {t('form.publicNotice', { name: profile.displayName })}
      </Text>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 64, height: 64, borderRadius: radii.card },
  stars: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
