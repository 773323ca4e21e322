import PropTypes from 'prop-types';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyleHook } from '../createStyleHook';
import { ANIMATION_DURATION_MS, radii, spacing } from '../tokens';
import AppText from './AppText';

// react-native-animatable replaces a duration of 0 with its default of one second.
const INSTANT_DURATION_MS = 1;

/** A bottom sheet with a title. `onHidden` runs once it has left the screen. */
export default function Dialog({ isVisible, title, message, onDismiss, onHidden, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? INSTANT_DURATION_MS : ANIMATION_DURATION_MS;
  // On iOS `onModalHide` precedes the native dismissal, which only `onDismiss` reports.
  const hiddenCallbackProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      {...hiddenCallbackProps}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriverForBackdrop
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <ScrollView
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

Dialog.propTypes = {
  isVisible: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  onDismiss: PropTypes.func.isRequired,
  onHidden: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

const useStyles = createStyleHook(({ colors }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
