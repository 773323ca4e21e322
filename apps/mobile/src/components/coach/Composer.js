import { COACH_TEXT_MAX_LENGTH, countCodePoints } from '@redstake/content';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import Button from '../../design-system/components/Button';
import FieldError from '../../design-system/components/FieldError';
import IconButton from '../../design-system/components/IconButton';
import InputBox from '../../design-system/components/InputBox';
import Row from '../../design-system/components/Row';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import { layoutStyles } from '../../design-system/layoutStyles';
import { radii, spacing } from '../../design-system/tokens';
import { useCoachActions } from '../../hooks/useCoachActions';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { selectIsCoachBusy } from '../../store/coach/coachSlice';
import { removeUnusedPhotos } from '../../store/coach/coachThunks';
import { selectIsOnline } from '../../store/deviceSlice';

/**
 * The draft question and photo. The input is uncontrolled: `text` mirrors it, and a new `prefill.key`
 * remounts it with `prefill.text`.
 */
export default function Composer({ text, prefill, onChangeText, onPrefill }) {
  const { t } = useTranslation('coach');
  const dispatch = useDispatch();
  const { photos } = useServices();
  const { sendDraft } = useCoachActions();
  const inputRef = useRef(null);
  const [photoFileName, setPhotoFileName] = useState(null);
  const isReady = useSelector((state) => selectIsOnline(state) && !selectIsCoachBusy(state));
  const length = countCodePoints(text.trim());
  const isTooLong = length > COACH_TEXT_MAX_LENGTH;
  const canSend = isReady && !isTooLong && (length > 0 || photoFileName !== null);

  function replacePhoto(fileName) {
    if (photoFileName) dispatch(removeUnusedPhotos([photoFileName]));
    setPhotoFileName(fileName);
  }
  const pickPhoto = usePhotoPicker(replacePhoto);

  function clearDraft() {
    inputRef.current.clear();
    onChangeText('');
    // iOS restores a non-empty `defaultValue` when the text style changes.
    if (prefill.text !== '') onPrefill('');
    setPhotoFileName(null);
  }

  return (
    <ScreenFooter>
      {photoFileName && (
        <Row gap="xs">
          <Image
            accessible
            aria-label={t('photo.attached')}
            source={{ uri: photos.getUri(photoFileName) }}
            style={styles.preview}
          />
          <Button
            variant="text"
            icon="close-circle"
            label={t('photo.remove')}
            onPress={() => replacePhoto(null)}
            style={layoutStyles.shrink}
          />
        </Row>
      )}
      {isTooLong && <FieldError message={t('tooLong', { length, max: COACH_TEXT_MAX_LENGTH })} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="camera"
          color="primary"
          background="primaryContainer"
          label={t('photo.add')}
          onPress={pickPhoto}
        />
        <InputBox
          key={prefill.key}
          ref={inputRef}
          multiline
          rows={text === '' ? 1 : undefined}
          aria-label={t('placeholder')}
          placeholder={t('placeholder')}
          defaultValue={prefill.text}
          onChangeText={onChangeText}
          hasError={isTooLong}
          style={styles.inputBox}
          inputStyle={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          background="primary"
          label={t('send')}
          isDisabled={!canSend}
          onPress={() =>
            sendDraft(
              { text: text.trim(), photoFileName },
              { onAccepted: clearDraft, onPhotoRefused: onPrefill },
            )
          }
        />
      </Row>
    </ScreenFooter>
  );
}

Composer.propTypes = {
  text: PropTypes.string.isRequired,
  prefill: PropTypes.shape({ key: PropTypes.number.isRequired, text: PropTypes.string.isRequired })
    .isRequired,
  onChangeText: PropTypes.func.isRequired,
  onPrefill: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: radii.chip },
  inputBox: { flex: 1, paddingRight: spacing.md, borderRadius: radii.sheet },
  input: { maxHeight: 120 },
});
