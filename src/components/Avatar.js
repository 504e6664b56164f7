import { Image } from 'expo-image';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { avatarTints, radii } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

// Spreading a string splits it by code point, which keeps surrogate pairs intact.
function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join('');
}

function selectTint(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarTints[codePointSum % avatarTints.length];
}

/** Decorative: the name is expected beside it. The initials show until the photo has loaded. */
export function Avatar({ name, photoUrl, size = 44, style }) {
  const initials = getInitials(name ?? '');
  const backgroundColor = selectTint(name ?? '');

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {initials ? (
        <Text
          variant="numeral"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size / 2} />
      )}
      {photoUrl ? (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
