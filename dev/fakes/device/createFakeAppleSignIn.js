import { Pressable, StyleSheet, Text } from 'react-native';
import { fonts, opacities, radii, sizes } from '../../../src/theme/index.js';

const DEFAULT_ACCOUNT = {
  sub: 'apple-dev-user',
  email: 'apple-user@example.com',
  displayName: 'Alex Winter',
};

function FakeAppleButton({ onPress, style }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    >
      <Text style={styles.label}>Continue with Apple</Text>
    </Pressable>
  );
}

export function createFakeAppleSignIn() {
  const authorizedSubs = new Set();
  const revokedCodes = [];
  let account = DEFAULT_ACCOUNT;
  let signInError = null;

  async function signIn() {
    if (signInError) throw signInError;
    if (!account) return null;

    const { sub, email, displayName = '' } = account;
    const isFirstAuthorization = !authorizedSubs.has(sub);
    authorizedSubs.add(sub);
    return {
      // The Auth emulator accepts a token's claims as plain JSON.
      idToken: JSON.stringify({ sub, email, email_verified: true }),
      rawNonce: 'fake-nonce',
      authorizationCode: `code-${sub}`,
      displayName: isFirstAuthorization ? displayName : '',
    };
  }

  return {
    isAvailable: async () => true,
    signIn,
    async revokeAuthorization({ authorizationCode }) {
      revokedCodes.push(authorizationCode);
    },
    Button: FakeAppleButton,
    revokedCodes,
    setAccount(newAccount) {
      account = newAccount;
    },
    setError(error) {
      signInError = error;
    },
  };
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: '#FFFFFF',
  },
  pressed: { opacity: opacities.pressed },
  label: { color: '#000000', fontFamily: fonts.sansSemiBold, fontSize: 17 },
});
