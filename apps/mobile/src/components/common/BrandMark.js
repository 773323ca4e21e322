import PropTypes from 'prop-types';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import { COLORS_BY_THEME } from '../../design-system/colors';
import { coursePalette } from '../../design-system/coursePalette';

/** The Redstake mark: a red stake beside a white ball. */
export default function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Circle cx={32} cy={32} r={32} fill={COLORS_BY_THEME.light.primary} />
      <Ellipse cx={32} cy={48} rx={18} ry={3.5} fill={coursePalette.ink} opacity={0.35} />
      <Rect x={19} y={13} width={9} height={35} rx={2.5} fill={coursePalette.red} />
      <Circle cx={39.5} cy={40.5} r={7.5} fill={coursePalette.white} />
    </Svg>
  );
}

BrandMark.propTypes = { size: PropTypes.number.isRequired };
