import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A tuft of long grass 30 units tall, with the origin at its base. */
export default function GrassTuft({ color = palette.treeLight, ...placement }) {
  return (
    <Placement {...placement}>
      <Path
        d="M-6 0Q-8 -10 -15 -17Q-7 -14 -4 -7Q-4 -18 -8 -27Q-1 -20 0 -9Q1 -22 7 -31Q4 -18 4 -7Q8 -16 15 -19Q8 -10 6 0Z"
        fill={color}
      />
    </Placement>
  );
}

GrassTuft.propTypes = { color: PropTypes.string };
