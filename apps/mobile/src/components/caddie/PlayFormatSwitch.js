import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { PLAY_FORMATS } from '../../domain/caddieOptions';
import { selectPlayFormat, settingsChanged } from '../../store/settingsSlice';

/** Selects stroke play or match play. The choice is saved. */
export default function PlayFormatSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('caddie:playFormat')}
      segments={PLAY_FORMATS.map((value) => ({ value, label: t(`playFormats.${value}`) }))}
      value={useSelector(selectPlayFormat)}
      onChange={(playFormat) => dispatch(settingsChanged({ playFormat }))}
    />
  );
}
