import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/index.js';

/** Fields side by side, which wrap on a narrow screen. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.field}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
