import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, type ModalProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../constants/theme.config';

export interface OverlayProps {
  isVisible: boolean;
  alignment: 'center' | 'flex-end';
  /** Called for a tap outside the content, Android's back button and a screen reader's escape gesture. */
  onClose: () => void;
  /** iOS only: the overlay has left the screen. */
  onDismiss?: ModalProps['onDismiss'];
  children: ReactNode;
}

export function Overlay({
  isVisible,
  alignment,
  onClose,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          {justifyContent: alignment, paddingTop: insets.top + space.lg},
        ]}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: palette.scrim},
});
