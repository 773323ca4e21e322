import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ANIMATION_DURATION_MS } from '../tokens';
import Button from './Button';
import TextField from './TextField';

/**
 * A dialog's single-field form. If `onSubmit(text)` rejects, the translation of the error's `code`,
 * filled in with `errorValues`, shows under the field and the text stays.
 */
export default function PromptForm({
  submitLabel,
  defaultValue = '',
  errorValues,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const textRef = useRef(defaultValue);
  const [error, setError] = useState(null);
  const [submit, isSubmitting] = useAsyncAction(
    async () => onClose(await onSubmit(textRef.current)),
    setError,
  );

  // Android shows no keyboard for `autoFocus`, which runs before the dialog's window has focus.
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current.focus(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const changeText = (text) => {
    textRef.current = text;
    setError(null);
  };

  return (
    <>
      <TextField
        ref={inputRef}
        autoCorrect={false}
        enterKeyHint="done"
        defaultValue={defaultValue}
        onChangeText={changeText}
        onSubmitEditing={submit}
        errorMessage={error ? getErrorMessage(t, error.code, errorValues) : undefined}
        {...fieldProps}
      />
      <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} />
      <Button variant="text" label={t('actions.cancel')} onPress={onClose} />
    </>
  );
}

PromptForm.propTypes = {
  submitLabel: PropTypes.string.isRequired,
  defaultValue: PropTypes.string,
  errorValues: PropTypes.objectOf(PropTypes.number),
  onSubmit: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
