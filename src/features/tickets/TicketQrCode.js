import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../../theme/index.js';

const QUIET_ZONE_MODULES = 4;
// A qrToken needs QR version 5 (37 modules a side) or higher; `quietZone` is in units of `size`.
const MIN_MODULE_COUNT = 37;

export const TicketQrCode = memo(function TicketQrCode({ qrToken, size }) {
  const { t } = useTranslation('tickets');

  return (
    <View accessible accessibilityIgnoresInvertColors role="img" aria-label={t('qrCode')}>
      <QRCode
        value={qrToken}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULES) / MIN_MODULE_COUNT}
        color={colors.text}
        backgroundColor={colors.background}
      />
    </View>
  );
});
