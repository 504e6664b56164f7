import { useIsFocused, useRouter } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Text,
  useCurrentTime,
  useIsOffline,
} from '../../components/index.js';
import { getCheckInWindow } from '../../domain/checkIn.js';
import { useServices } from '../../services/ServicesProvider.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { ScanResult } from './ScanResult.js';
import { SessionLoader } from './SessionLoader.js';
import { useAttendees } from './useAttendees.js';
import { useScanner } from './useScanner.js';

function CameraDeniedState() {
  const { t } = useTranslation('checkIn');
  const { externalApps } = useServices();

  return (
    <EmptyState
      icon={CameraOff}
      title={t('scanner.deniedTitle')}
      message={t('scanner.deniedMessage')}
      secondaryAction={{
        label: t('common:actions.openSettings'),
        onPress: () => externalApps.openSettings(),
      }}
      style={styles.denied}
    />
  );
}

function ScannerStatus({ session, title, timeZone, attendees }) {
  const { t } = useTranslation('checkIn');
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const { checkedInCount, validTickets, pendingCount } = attendees;
  const { opensAt } = getCheckInWindow(session, 'scanned');

  return (
    <View style={styles.status}>
      <Text variant="section" color="cream" align="center">
        {t('progress', { checkedInCount, ticketCount: validTickets.length })}
      </Text>
      <Text variant="supporting" color="onPrimaryMuted" align="center" numberOfLines={1}>
        {title}
      </Text>
      {now < opensAt ? (
        <Text variant="supportingMedium" color="onPrimary" align="center">
          {t('window.check-in-not-open', { opensAt, timeZone })}
        </Text>
      ) : null}
      {isOffline ? (
        <Text variant="supportingMedium" color="onPrimary" align="center">
          {pendingCount > 0 ? t('offlinePending', { count: pendingCount }) : t('offline')}
        </Text>
      ) : null}
    </View>
  );
}

function Scanner({ session, title, timeZone, ticketsQuery }) {
  const { t } = useTranslation('checkIn');
  const { QrScanner } = useServices();
  const router = useRouter();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [permission, setPermission] = useState('undetermined');
  const attendees = useAttendees(session.id, ticketsQuery.data);
  const { result, handleScan, dismissResult } = useScanner(session, attendees);
  const attendeesPath = `/attendees/${session.id}`;
  const isGranted = permission === 'granted';

  return (
    <View style={styles.fill}>
      {/* TalkBack ignores aria-modal, and would reach the controls under the result. */}
      <View aria-hidden={result !== null} style={styles.fill}>
        <Screen
          tone="plum"
          scroll={false}
          barTitle={t('scanner.title')}
          fallbackHref={attendeesPath}
          actions={
            isGranted ? (
              <IconButton
                icon={isTorchOn ? FlashlightOff : Flashlight}
                variant="onDark"
                label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            ) : null
          }
          footer={
            <Button
              variant={permission === 'denied' ? 'onDark' : 'outlineOnDark'}
              label={t('scanner.manual')}
              onPress={() => router.dismissTo(attendeesPath)}
            />
          }
        >
          <View style={styles.camera}>
            {isFocused ? (
              <QrScanner
                isTorchOn={isTorchOn}
                onScan={handleScan}
                onPermissionChange={setPermission}
                deniedFallback={<CameraDeniedState />}
              />
            ) : null}
            {isGranted ? (
              <View style={[StyleSheet.absoluteFill, styles.viewfinder]}>
                <View style={styles.frame} />
                <Text variant="supportingMedium" color="onPrimary" style={styles.hint}>
                  {t('scanner.hint')}
                </Text>
              </View>
            ) : null}
          </View>
          <ScannerStatus
            session={session}
            title={title}
            timeZone={timeZone}
            attendees={attendees}
          />
        </Screen>
      </View>
      {result ? (
        <ScanResult
          result={result}
          session={session}
          timeZone={timeZone}
          onDismiss={dismissResult}
        />
      ) : null}
    </View>
  );
}

export function ScannerScreen() {
  const { t } = useTranslation('checkIn');
  return <SessionLoader title={t('scanner.title')} content={Scanner} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  camera: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.text },
  status: { gap: spacing.xs },
  denied: { paddingHorizontal: spacing.xl, backgroundColor: colors.background },
  viewfinder: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: {
    width: '68%',
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.cream,
    borderRadius: radii.sheet,
  },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
