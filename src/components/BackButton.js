import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton.js';

/** Opens `fallbackHref` when there is no history, as after a deep link. */
export function BackButton({ onPress, fallbackHref = '/', variant, style }) {
  const { t } = useTranslation();
  const router = useRouter();

  function navigateBack() {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? navigateBack}
      style={style}
    />
  );
}
