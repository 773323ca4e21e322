import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../context/DialogContext';
import Button from '../design-system/components/Button';
import PromptForm from '../design-system/components/PromptForm';

/** Returns the app's three kinds of dialog. Each resolves to undefined when it is dismissed. */
export function useDialogs() {
  const { t } = useTranslation();
  const showDialog = useShowDialog();

  /** Resolves to the `value` of the chosen action. The other fields of an action are Button props. */
  const chooseAction = ({ title, message, actions, cancelLabel = t('actions.cancel') }) =>
    showDialog({
      title,
      message,
      renderContent: (close) => (
        <>
          {actions.map(({ value, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              variant="secondary"
              {...buttonProps}
              onPress={() => close(value)}
            />
          ))}
          <Button variant="text" label={cancelLabel} onPress={close} />
        </>
      ),
    });

  /** Resolves to true if the user presses the button `label`. */
  const confirmAction = ({ label, variant = 'primary', ...dialog }) =>
    chooseAction({ ...dialog, actions: [{ label, variant, value: true }] });

  /** Asks for one line of text, and resolves to the result of the form's `onSubmit`. */
  const promptForText = ({ title, message, ...formProps }) =>
    showDialog({
      title,
      message,
      renderContent: (close) => <PromptForm {...formProps} onClose={close} />,
    });

  return { chooseAction, confirmAction, promptForText };
}
