import PropTypes from 'prop-types';
import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Dialog from '../design-system/components/Dialog';

const DialogContext = createContext(null);

/**
 * Returns `showDialog({ title, message, renderContent })`, where `renderContent` receives
 * `close(result)`. It resolves to that result, or to undefined if the dialog is dismissed or another
 * is open. It resolves only after the dialog has left the screen, because iOS freezes when a picker
 * or share sheet opens while a modal closes.
 */
export function useShowDialog() {
  return useContext(DialogContext);
}

/** Hosts the app's single dialog. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const resolveRef = useRef(null);

  const showDialog = useCallback(async (options) => {
    if (resolveRef.current) return undefined;
    Keyboard.dismiss();
    setOutcome(null);
    setDialog(options);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  // The outcome names its dialog, so a request that ends after a dismissal cannot close a later one.
  const close = (result) =>
    setOutcome((current) => (current?.dialog === dialog ? current : { dialog, result }));

  const resolveDialog = () => {
    resolveRef.current?.(outcome?.result);
    resolveRef.current = null;
    setDialog(null);
  };

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Dialog
          isVisible={outcome?.dialog !== dialog}
          title={dialog.title}
          message={dialog.message}
          onDismiss={() => close()}
          onHidden={resolveDialog}
        >
          {dialog.renderContent(close)}
        </Dialog>
      )}
    </DialogContext>
  );
}

DialogProvider.propTypes = { children: PropTypes.node.isRequired };
