import { useEffect } from 'react';

/** Stands in for React Native's Modal, and calls `onDismiss` after hiding as iOS does. */
export default function DismissingModal({ visible, onDismiss, children }) {
  useEffect(() => {
    if (!visible) onDismiss();
  }, [visible, onDismiss]);
  return visible ? children : null;
}
