import { StyleSheet, View } from 'react-native';
import { useIsLocked } from '../../hooks/use-app-lock';
import { LockScreen } from './LockScreen';

/** Covers `children` instead of unmounting them, so that a form or a recording keeps its state. */
export function AppLock({ children }) {
  const isLocked = useIsLocked();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
