import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A capped head that faces right, with the origin at the top of the neck. */
export default function GolferHead({
  skinColor,
  hairColor,
  capColor,
  hasPonytail = false,
  ...placement
}) {
  return (
    <Placement {...placement}>
      {hasPonytail && (
        <Path d="M-4 -10C-13 -14 -14 -5 -13 -2Q-12.5 2 -15 4C-7 4 -7 -3 -6 -6Z" fill={hairColor} />
      )}
      <Path d="M-6 -9H6.8V-6L8.2 -3.4L6.7 -2.7Q6.5 1.8 2 1.6Q-6 0.5 -6 -9Z" fill={skinColor} />
      <Path d="M-6.6 -9H1.5L0.5 -5Q-2.5 -7 -2.2 -3.5L-3.6 -1Q-7 -4 -6.6 -9Z" fill={hairColor} />
      <Circle cx={4.2} cy={-5.4} r={0.8} fill={palette.ink} />
      <Path d="M-6.8 -8C-8 -16.5 6 -17.5 7.2 -10.2Q12 -10 13.5 -7.6Z" fill={capColor} />
      <Path d="M0 -7.9Q4 -10.4 7.2 -10.2Q12 -10 13.5 -7.6Z" fill={palette.ink} fillOpacity={0.22} />
    </Placement>
  );
}

GolferHead.propTypes = {
  skinColor: PropTypes.string.isRequired,
  hairColor: PropTypes.string.isRequired,
  capColor: PropTypes.string.isRequired,
  hasPonytail: PropTypes.bool,
};
