import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { BackButton, Button, ErrorBanner, Screen, Text } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { sizes, spacing } from '../../theme/index.js';
import { useAppleSignIn } from './useAppleSignIn.js';
import { useLeaveAuthFlow } from './useLeaveAuthFlow.js';
import { WelcomeCollage } from './WelcomeCollage.js';

const MIN_HEIGHT_FOR_LARGE_HEADLINE = 750;

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { height } = useWindowDimensions();
  const { appleSignIn } = useServices();
  const { status } = useSession();
  const { isAvailable: isAppleAvailable, signIn } = useAppleSignIn();
  const leaveAuthFlow = useLeaveAuthFlow();
  const isSigningIn = signIn.isPending || status !== 'guest';

  const appleButton = isSigningIn ? (
    <Button variant="onDark" label={t('welcome.signingIn')} loading />
  ) : (
    <appleSignIn.Button onPress={() => signIn.mutate()} />
  );

  return (
    <Screen
      tone="plum"
      barLeading={<WordmarkBar onBack={leaveAuthFlow} />}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorBanner error={signIn.error} />
          {isAppleAvailable ? appleButton : null}
          <Button
            variant={isAppleAvailable ? 'outlineOnDark' : 'onDark'}
            label={t('welcome.continueWithEmail')}
            disabled={isSigningIn}
            onPress={() => router.navigate('/sign-in')}
          />
          <Button
            variant="ghostOnDark"
            compact
            label={t('welcome.browse')}
            onPress={leaveAuthFlow}
          />
        </>
      }
    >
      <WelcomeCollage />
      <View style={styles.text}>
        <Text
          variant={height < MIN_HEIGHT_FOR_LARGE_HEADLINE ? 'title' : 'display'}
          role="heading"
          color="cream"
        >
          {t('welcome.headline')}
        </Text>
        <Text color="onPrimaryMuted">{t('welcome.subtitle')}</Text>
      </View>
    </Screen>
  );
}

function WordmarkBar({ onBack }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <BackButton variant="onDark" onPress={onBack} style={styles.backButton} />
      <Text variant="numeral" color="cream" maxFontSizeMultiplier={1.5}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  backButton: { position: 'absolute', top: 0, left: -spacing.md },
  content: { gap: spacing.xl, paddingBottom: spacing.sm },
  text: { gap: spacing.sm },
});
