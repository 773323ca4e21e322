import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A tee peg 16 units tall, with the origin at its tip. */
export default function TeePeg({ color = palette.orange, ...placement }) {
  return (
    <Placement {...placement}>
      <Path d="M-1 0L-1.4 -11Q-1.6 -13.5 -4 -15V-16H4V-15Q1.6 -13.5 1.4 -11L1 0Z" fill={color} />
    </Placement>
  );
}

TeePeg.propTypes = { color: PropTypes.string };
