import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../tokens';
import Banner from './Banner';

function createToastRenderer(tone, icon) {
  return function renderToast(toast) {
    return (
      <View style={styles.toast}>
        <Banner tone={tone} icon={icon} message={toast.text1 ?? ''} />
      </View>
    );
  };
}

const TOAST_CONFIG = {
  success: createToastRenderer('primary', 'checkmark-circle'),
  error: createToastRenderer('error', 'alert-circle'),
};

/** Renders the notices that `showToast` requests. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
