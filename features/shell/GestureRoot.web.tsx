import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** In a browser each gesture listens on its own element, so the library can arrive later. */
export function GestureRoot({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
