import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton.js';
import { useLeaveScreen } from './useLeaveScreen.js';

/** Opens `fallbackHref` when there is no history, as after a deep link. */
export function BackButton({ onPress, fallbackHref, variant, style }) {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen(fallbackHref);

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? leaveScreen}
      style={style}
    />
  );
}
