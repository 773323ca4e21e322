import PropTypes from 'prop-types';
import { useEffect } from 'react';

/** Stands in for React Native's Modal, and calls `onDismiss` after hiding as iOS does. */
export default function DismissingModal({ visible, onDismiss, children }) {
  useEffect(() => {
    if (!visible) onDismiss();
  }, [visible, onDismiss]);
  return visible ? children : null;
}

DismissingModal.propTypes = {
  visible: PropTypes.bool.isRequired,
  onDismiss: PropTypes.func.isRequired,
  children: PropTypes.node,
};
