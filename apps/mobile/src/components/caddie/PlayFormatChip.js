import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import Chip from '../../design-system/components/Chip';
import { PLAY_FORMATS } from '../../domain/caddieOptions';
import { selectPlayFormat, settingsChanged } from '../../store/settingsSlice';

/** Shows the play format, and switches to the other one when pressed. */
export default function PlayFormatChip() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const playFormat = useSelector(selectPlayFormat);

  const togglePlayFormat = () => {
    haptics.trigger('selection');
    dispatch(settingsChanged({ playFormat: PLAY_FORMATS.find((value) => value !== playFormat) }));
  };

  return (
    <Chip
      icon="swap-horizontal"
      label={t(`playFormats.${playFormat}`)}
      accessibilityLabel={t(`caddie:switchFrom.${playFormat}`)}
      onPress={togglePlayFormat}
    />
  );
}
