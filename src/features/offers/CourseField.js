import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnCourses } from '../../api/hosting.js';
import {
  Button,
  EmptyState,
  QueryContent,
  RadioRow,
  Section,
  SelectField,
  Sheet,
  SkeletonRows,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useCourseOptions } from './useCourseOptions.js';

function CourseOptions({ selectedId, onSelect, onCreateCourse }) {
  const { t } = useTranslation('offers');
  const { formatPrice } = useFormat();
  const courses = useOwnCourses();
  const { options, isLoading } = useCourseOptions(courses.data ?? [], selectedId);

  function renderOptions() {
    if (options.length === 0 && isLoading) return <SkeletonRows />;
    if (options.length === 0 && !courses.hasNextPage) {
      const action = { label: t('hosting:courses.create'), onPress: onCreateCourse };
      return (
        <EmptyState
          title={t('passes.noCoursesTitle')}
          message={t('passes.needsCourse')}
          action={action}
        />
      );
    }
    return (
      <Section>
        {options.map(({ id, title, status, priceCents }) => (
          <RadioRow
            key={id}
            title={title}
            subtitle={`${formatPrice(priceCents)} · ${t(`hosting:statuses.${status}`)}`}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        {isLoading ? <SkeletonRows count={1} /> : null}
        {courses.hasNextPage ? (
          <Button
            variant="ghost"
            label={t('passes.moreCourses')}
            loading={courses.isFetchingNextPage}
            onPress={courses.loadMore}
          />
        ) : null}
      </Section>
    );
  }

  return <QueryContent query={courses}>{renderOptions}</QueryContent>;
}

/** Sets the form's `courseId`. `course` is the selected course, once it is loaded. */
export function CourseField({ form, course }) {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function selectCourse(courseId) {
    form.setFieldValue('courseId', courseId);
    setIsOpen(false);
  }

  function openEditor() {
    setIsOpen(false);
    router.push('/course-editor');
  }

  return (
    <SelectField
      label={t('passes.course')}
      placeholder={t('passes.chooseCourse')}
      valueText={course?.title}
      error={form.getFieldError('courseId')}
      onPress={() => setIsOpen(true)}
    >
      <Sheet visible={isOpen} title={t('passes.chooseCourse')} onClose={() => setIsOpen(false)}>
        <CourseOptions
          selectedId={form.values.courseId}
          onSelect={selectCourse}
          onCreateCourse={openEditor}
        />
      </Sheet>
    </SelectField>
  );
}
