import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton } from './IconButton';
import { Body } from './Screen';
import { Txt } from './Txt';

/** A panel over the foot of the screen. Render it only while it is open. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {/* Not a button, or it would take the focus as the sheet opens. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={[layout.row, styles.header]}>
            <Txt variant="heading" role="heading" style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <Body>{children}</Body>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 430,
    maxHeight: '85%',
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  header: { padding: space.sm, paddingLeft: space.md },
}));
