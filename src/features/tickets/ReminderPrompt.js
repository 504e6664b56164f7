import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '../../components/index.js';
import { useReminderSettings } from './useReminderSettings.js';

/** Offers reminders until the user has answered the system's permission prompt. */
export function ReminderPrompt({ style }) {
  const { t } = useTranslation('tickets');
  const { isEnabled, permission, requestPermission } = useReminderSettings();

  async function enableReminders() {
    if ((await requestPermission()) === 'granted') showToast(t('reminders.enabled'));
  }

  if (!isEnabled || permission !== 'undetermined') return null;
  return (
    <Button
      variant="outlineOnDark"
      icon={Bell}
      label={t('reminders.enable')}
      onPress={enableReminders}
      style={style}
    />
  );
}
