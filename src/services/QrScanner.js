import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export function QrScanner({ onScan, onPermissionChange, deniedFallback = null, isTorchOn, style }) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const status = permission?.status ?? 'undetermined';

  const reportPermission = useEffectEvent((newStatus) => onPermissionChange?.(newStatus));
  useEffect(() => {
    reportPermission(status);
  }, [status]);

  // The user can grant access in Settings and return to this screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (status === 'denied') return deniedFallback;
  if (status === 'undetermined') return <View style={[styles.camera, style]} />;
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={[styles.camera, style]}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
