import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';
import { stylePropType } from '../propTypes';

/** The base of every control: a pressable with a role and pressed feedback. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

Touchable.propTypes = { role: PropTypes.string, style: stylePropType };

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
