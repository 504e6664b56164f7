import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { useOwnCourses } from '../../api/hosting.js';
import {
  QueryContent,
  RadioRow,
  Section,
  SelectField,
  Sheet,
  TextButton,
} from '../../components/index.js';

function AudienceOptions({ courseId, onSelect }) {
  const { t } = useTranslation('chat');
  const query = useOwnCourses();
  return (
    <Section>
      <RadioRow
        title={t('broadcast.allCourses')}
        selected={courseId === null}
        onPress={() => onSelect(null)}
      />
      <QueryContent query={query}>
        {(courses) =>
          courses
            .filter(({ status }) => status === 'published')
            .map(({ id, title }) => (
              <RadioRow
                key={id}
                title={title}
                selected={id === courseId}
                onPress={() => onSelect(id)}
              />
            ))
        }
      </QueryContent>
      {query.hasNextPage ? (
        <TextButton label={t('broadcast.moreCourses')} onPress={query.loadMore} />
      ) : null}
    </Section>
  );
}

/** A null `courseId` stands for all of the leader's courses. */
export function AudienceField({ courseId, onChange }) {
  const { t } = useTranslation('chat');
  const { data: course } = useCourse(courseId);
  const [isOpen, setIsOpen] = useState(false);

  function selectAudience(nextCourseId) {
    onChange(nextCourseId);
    setIsOpen(false);
  }

  return (
    <SelectField
      label={t('broadcast.audience')}
      valueText={courseId === null ? t('broadcast.allCourses') : course?.title}
      placeholder={t('broadcast.thisCourse')}
      onPress={() => setIsOpen(true)}
    >
      <Sheet visible={isOpen} title={t('broadcast.audience')} onClose={() => setIsOpen(false)}>
        <AudienceOptions courseId={courseId} onSelect={selectAudience} />
      </Sheet>
    </SelectField>
  );
}
