import PropTypes from 'prop-types';
import { useDeferredValue } from 'react';

/** Mounts `children` in a later, interruptible render, so that they do not delay a new screen. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

Deferred.propTypes = { children: PropTypes.node };
