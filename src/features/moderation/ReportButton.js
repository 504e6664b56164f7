import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/index.js';

export function ReportButton({ targetType, targetId, style }) {
  const { t } = useTranslation('moderation');
  const router = useRouter();
  return (
    <TextButton
      icon={Flag}
      color="textMuted"
      label={t(`titles.${targetType}`)}
      onPress={() => router.push({ pathname: '/report', params: { targetType, targetId } })}
      style={style}
    />
  );
}
