import PropTypes from 'prop-types';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from '../layoutStyles';

/**
 * The root of a screen: the background, clear of the status bar and the keyboard.
 * Android draws edge to edge and does not resize the window, so both platforms use padding.
 */
export default function Screen({ children, extendsUnderStatusBar = false }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layoutStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: extendsUnderStatusBar ? 0 : top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = { children: PropTypes.node, extendsUnderStatusBar: PropTypes.bool };
