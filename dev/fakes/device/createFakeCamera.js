import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { create } from 'zustand';
import { colors, radii, sizes, spacing, typography } from '../../../src/theme/index.js';
import { createEmitter } from './createEmitter.js';

/** Returns a `QrScanner` that reads codes from a text field, and the `camera` that controls it. */
export function createFakeCamera(permissionStatus = 'granted') {
  const useCameraState = create(() => ({ status: permissionStatus }));
  const codeEmitter = createEmitter();
  let isTorchEnabled = false;

  function CodeReader({ onScan, isTorchOn = false, style }) {
    const [code, setCode] = useState('');
    useEffect(() => codeEmitter.subscribe(onScan), [onScan]);
    useEffect(() => {
      isTorchEnabled = isTorchOn;
    }, [isTorchOn]);

    function submitCode() {
      onScan(code.trim());
      setCode('');
    }

    return (
      <View style={[styles.camera, isTorchOn && styles.litCamera, style]}>
        <TextInput
          accessibilityLabel="Ticket code"
          placeholder="Paste a ticket code"
          placeholderTextColor={colors.onPrimaryMuted}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          style={styles.input}
        />
      </View>
    );
  }

  function QrScanner({ onPermissionChange, deniedFallback = null, ...props }) {
    const status = useCameraState((state) => state.status);
    const reportPermission = useEffectEvent((newStatus) => onPermissionChange?.(newStatus));
    useEffect(() => {
      reportPermission(status);
    }, [status]);

    return status === 'denied' ? deniedFallback : <CodeReader {...props} />;
  }

  const camera = {
    scanCode(text) {
      if (!codeEmitter.hasSubscribers()) throw new Error('scanCode needs a mounted QrScanner');
      codeEmitter.emit(text);
    },
    setPermission: (status) => useCameraState.setState({ status }),
    isTorchOn: () => isTorchEnabled,
  };
  return { QrScanner, camera };
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  litCamera: { backgroundColor: colors.textMuted },
  input: {
    ...typography.supporting,
    width: 180,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
    color: colors.onPrimary,
    textAlign: 'center',
  },
});
