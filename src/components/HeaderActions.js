import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';

export const InsideHeaderContext = createContext(false);

export function HeaderActions({ children, style }) {
  return (
    <View style={[styles.actions, style]}>
      <InsideHeaderContext value>{children}</InsideHeaderContext>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
