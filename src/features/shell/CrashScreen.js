import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { colors, spacing } from '../../theme/index.js';

/** Replaces the root layout after a render error, so it cannot use Screen or the navigator. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation('auth');
  const { crashReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.screen },
});
