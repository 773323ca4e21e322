import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { stylePropType } from '../propTypes';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, for a control that takes the position of a pressed one. */
export default function DoubleTapGuard({ children, style }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View pointerEvents={isReady ? 'auto' : 'none'} style={style}>
      {children}
    </View>
  );
}

DoubleTapGuard.propTypes = { children: PropTypes.node.isRequired, style: stylePropType };
