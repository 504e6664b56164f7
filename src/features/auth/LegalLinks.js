import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { sizes, spacing } from '../../theme/index.js';
import { useOpenUrl } from './useOpenUrl.js';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { config } = useServices();
  const openUrl = useOpenUrl();
  const links = [
    { label: t('legal.terms'), url: config.termsUrl },
    { label: t('legal.privacy'), url: config.privacyUrl },
  ];

  return (
    <View>
      <Text variant="supporting" color="textMuted">
        {t('legal.notice')}
      </Text>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable key={label} role="link" onPress={() => openUrl(url)} style={styles.link}>
            <Text variant="supportingMedium" color="primary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
