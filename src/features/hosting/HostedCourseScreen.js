import { useLocalSearchParams, useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import {
  Button,
  ErrorState,
  IconButton,
  Panel,
  QueryContent,
  Screen,
} from '../../components/index.js';
import { RoomOrderStatus } from '../roomSearch/index.js';
import { RequireSeller, VerificationNotice } from '../verification/index.js';
import { CancelCourseSheet } from './cancellationSheets.js';
import { CourseHeader } from './CourseHeader.js';
import { CourseMenu } from './CourseMenu.js';
import { DeleteDraftSheet } from './DeleteDraftSheet.js';
import { SessionList } from './SessionList.js';
import { CourseHeaderSkeleton } from './skeletons.js';
import { useDraftRoomOrder } from './useDraftRoomOrder.js';

function HostedCourse({ course }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isDraft = course.status === 'draft';
  const roomOrder = useDraftRoomOrder(course);
  const openEditor = () => router.push(`/course-editor?courseId=${course.id}`);

  return (
    <Screen
      scroll={isDraft}
      fallbackHref="/my-courses"
      actions={
        <IconButton icon={Ellipsis} label={t('course.menu')} onPress={() => setSheetName('menu')} />
      }
      footer={isDraft ? <Button label={t('course.continueDraft')} onPress={openEditor} /> : null}
    >
      {isDraft ? (
        <>
          <CourseHeader course={course} />
          {roomOrder ? <RoomOrderStatus order={roomOrder} /> : null}
          <Panel title={t('course.draftTitle')} message={t('course.draftMessage')} />
          <VerificationNotice />
        </>
      ) : (
        <SessionList course={course} header={<CourseHeader course={course} />} />
      )}
      {sheetName === 'menu' ? (
        <CourseMenu course={course} onOpenSheet={setSheetName} onClose={closeSheet} />
      ) : null}
      {sheetName === 'cancel' ? <CancelCourseSheet course={course} onClose={closeSheet} /> : null}
      {sheetName === 'delete' ? <DeleteDraftSheet course={course} onClose={closeSheet} /> : null}
    </Screen>
  );
}

function HostedCourseLoader() {
  const { courseId } = useLocalSearchParams();
  const { userId } = useSession();
  const course = useCourse(courseId);

  if (course.data?.leaderId === userId) return <HostedCourse course={course.data} />;
  return (
    <Screen fallbackHref="/my-courses">
      <QueryContent query={course} skeleton={<CourseHeaderSkeleton />}>
        {() => <ErrorState error={{ code: 'not-found' }} />}
      </QueryContent>
    </Screen>
  );
}

export function HostedCourseScreen() {
  const { t } = useTranslation('hosting');
  return (
    <RequireSeller role="leader" title={t('courses.title')}>
      <HostedCourseLoader />
    </RequireSeller>
  );
}
