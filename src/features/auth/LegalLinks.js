import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { sizes, spacing } from '../../theme/index.js';

/** Links to the legal pages that the operator has configured. */
export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { config, externalApps } = useServices();
  const links = [
    { label: t('legal.terms'), url: config.termsUrl },
    { label: t('legal.privacy'), url: config.privacyUrl },
  ].filter(({ url }) => url);

  if (links.length === 0) return null;
  return (
    <View>
      <Text variant="supporting" color="textMuted">
        {t('legal.notice')}
      </Text>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            onPress={() => externalApps.openUrl(url)}
            style={styles.link}
          >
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
