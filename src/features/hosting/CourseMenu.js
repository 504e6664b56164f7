import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, Sheet } from '../../components/index.js';

const ITEMS = {
  extend: { icon: CalendarPlus, getHref: (id) => `/course-editor?courseId=${id}&step=schedule` },
  duplicate: { icon: Copy, getHref: (id) => `/course-editor?duplicateOf=${id}` },
  view: { icon: Eye, getHref: (id) => `/course/${id}` },
  broadcast: { icon: Megaphone, getHref: (id) => `/broadcast?courseId=${id}` },
  chat: { icon: MessageCircle, getHref: (id) => `/chat/${id}` },
  addPass: { icon: Tag, getHref: (id) => `/offers/pass?courseId=${id}` },
  cancel: { icon: CalendarX, isDestructive: true },
  delete: { icon: Trash, isDestructive: true },
};

const ITEM_NAMES_BY_STATUS = {
  draft: ['duplicate', 'addPass', 'delete'],
  published: ['extend', 'duplicate', 'view', 'broadcast', 'addPass', 'cancel'],
  cancelled: ['duplicate', 'view', 'chat'],
};

/** A destructive item calls `onOpenSheet` with its name, 'cancel' or 'delete'. */
export function CourseMenu({ course, onOpenSheet, onClose }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const itemNames = ITEM_NAMES_BY_STATUS[course.status];

  function selectItem(name) {
    if (ITEMS[name].isDestructive) {
      onOpenSheet(name);
      return;
    }
    onClose();
    router.push(ITEMS[name].getHref(course.id));
  }

  return (
    <Sheet visible title={t('course.menu')} onClose={onClose}>
      <Section>
        {itemNames.map((name, index) => (
          <ListRow
            key={name}
            icon={ITEMS[name].icon}
            title={t(`course.${name}`)}
            destructive={ITEMS[name].isDestructive}
            divider={index < itemNames.length - 1}
            onPress={() => selectItem(name)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
