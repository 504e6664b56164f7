import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import { StyleSheet } from 'react-native';

const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

async function signIn() {
  // Apple signs the nonce's hash; Firebase gets the raw nonce and compares the two.
  const rawNonce = Crypto.randomUUID();
  const nonce = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { idToken: identityToken, rawNonce, authorizationCode, displayName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function AppleButton({ onPress, style }) {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={8}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

export function createAppleSignIn({ apiKey }) {
  // The JS SDK's revokeAccessToken takes only access tokens, and native sign-in yields a code.
  async function revokeAuthorization({ user, authorizationCode }) {
    const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': Constants.expoConfig.ios.bundleIdentifier,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await user.getIdToken(),
      }),
    });
    if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
  }

  return {
    isAvailable: AppleAuthentication.isAvailableAsync,
    signIn,
    revokeAuthorization,
    Button: AppleButton,
  };
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch', height: 52 } });
