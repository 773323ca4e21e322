import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { coursePalette } from '../coursePalette';
import { layoutStyles } from '../layoutStyles';
import AppText from './AppText';

const SIZES = {
  regular: { diameter: 68, strokeWidth: 6, textVariant: 'captionStrong' },
  large: { diameter: 132, strokeWidth: 10, textVariant: 'display' },
};

/** A ring for hero cards, filled to `fraction`, around `text`. `label` describes it in full. */
export default function ProgressRing({ fraction, text, label, size = 'regular' }) {
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[layoutStyles.centered, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.heroTrack} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={coursePalette.green}
            strokeLinecap="round"
            strokeDasharray={`${circumference * fraction} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant={textVariant} color="onHero" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

ProgressRing.propTypes = {
  fraction: PropTypes.number.isRequired,
  text: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  size: PropTypes.oneOf(Object.keys(SIZES)),
};
