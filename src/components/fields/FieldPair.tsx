import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../layout';

const NARROWEST_FIELD = 150;

/** Fields side by side where there is room, and one under another where there is not. */
export function FieldPair({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" style={styles.pair}>
      {Children.map(
        children,
        (field) =>
          field && (
            <View style={[styles.field, { flexBasis: NARROWEST_FIELD * fontScale }]}>{field}</View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
