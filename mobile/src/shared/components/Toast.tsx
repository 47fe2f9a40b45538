import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {boxShadow, palette, radius, space} from '../constants/theme.config';
import {createRequiredContext} from '../utils/createRequiredContext';
import {describeError} from '../utils/describeError';
import {ThemedText} from './ThemedText';

const TOAST_DURATION_MS = 4000;
// Below the header, where neither the keyboard nor the tab bar covers it.
const TOAST_OFFSET = 64;

interface ToastControls {
  showToast: (message: string) => void;
  showError: (error: unknown) => void;
}

const [ToastControlsProvider, useToast] =
  createRequiredContext<ToastControls>('ToastProvider');
export {useToast};

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string} | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: message => setToast({message}),
      showError: error => setToast({message: describeError(error)}),
    }),
    [],
  );

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastControlsProvider value={controls}>
      {children}
      {toast && (
        <View style={[styles.toast, {top: insets.top + TOAST_OFFSET}]}>
          <ThemedText variant="detail" color="onPrimary">
            {toast.message}
          </ThemedText>
        </View>
      )}
    </ToastControlsProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.text,
    boxShadow: boxShadow.floating,
    pointerEvents: 'none',
  },
});
