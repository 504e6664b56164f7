import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Text, useAnnouncement, useHardwareBack } from '../../components/index.js';
import { getCheckInWindow } from '../../domain/checkIn.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { describeSeat } from './describeSeat.js';
import { SCAN_OUTCOMES } from './scanOutcomes.js';

/** Covers the scanner, whose camera keeps running underneath for the next code. */
export function ScanResult({ result: { outcome, ticket }, session, timeZone, onDismiss }) {
  const { t } = useTranslation('checkIn');
  const insets = useSafeAreaInsets();
  const isVerifying = outcome === 'verifying';
  const { color = 'primary', icon } = SCAN_OUTCOMES[outcome] ?? {};
  const { opensAt } = getCheckInWindow(session, 'scanned');
  const values = { checkedInAt: ticket?.checkedInAt, opensAt, timeZone };
  const title = t(`outcomes.${outcome}.title`, values);
  useAnnouncement(ticket ? `${title}, ${ticket.holderName}` : title);
  useHardwareBack(isVerifying ? undefined : onDismiss);

  return (
    <View
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {
          backgroundColor: colors[color],
          paddingTop: insets.top,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          {isVerifying ? (
            <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
          ) : (
            <Icon icon={icon} size={56} color={color} strokeWidth={2} />
          )}
        </View>
        <Text variant="title" role="heading" color="onPrimary" align="center">
          {title}
        </Text>
        <Text color="onPrimary" align="center">
          {t(`outcomes.${outcome}.message`, values)}
        </Text>
        {ticket ? (
          <View style={styles.holder}>
            <Text variant="section" align="center">
              {ticket.holderName}
            </Text>
            <Text color="textMuted" align="center">
              {describeSeat(t, ticket)}
            </Text>
          </View>
        ) : null}
      </ScrollView>
      {isVerifying ? null : (
        <Button variant="onDark" label={t('scanner.next')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.screen },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  icon: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  holder: {
    alignSelf: 'stretch',
    marginTop: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
