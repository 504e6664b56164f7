import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export function PdfViewer({ url, headers, onLoad, onError, style }) {
  return (
    <Pdf
      source={{ uri: url, headers, cache: false }}
      // The default, true, skips TLS certificate validation.
      trustAllCerts={false}
      onLoadComplete={() => onLoad?.()}
      onError={onError}
      style={[styles.viewer, style]}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
