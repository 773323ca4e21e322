import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

const HEAD_PATHS = {
  iron: 'M-1.5 -1.5L1 -1L8 -3.6Q10.5 -3 10 0Q9.5 3 6 3H1Q-1 2.5 -1.5 -1.5Z',
  putter: 'M-4 -1H3Q4 -1 4 0V3H-6V1Q-6 -1 -4 -1Z',
};
const GRIP_FRACTION = 0.22;

/** A club along `shaft`, which lists x and y of the grip end and then of the head. */
export default function Club({ shaft, type = 'iron', headRotation = 0 }) {
  const [gripX, gripY, headX, headY] = shaft;
  const gripVector = `${(headX - gripX) * GRIP_FRACTION} ${(headY - gripY) * GRIP_FRACTION}`;

  return (
    <>
      <Curve d={`M${gripX} ${gripY}L${headX} ${headY}`} color={palette.stormCloud} width={1.5} />
      <Curve d={`M${gripX} ${gripY}l${gripVector}`} color={palette.ink} width={2.7} />
      <Placement x={headX} y={headY} rotation={headRotation}>
        <Path d={HEAD_PATHS[type]} fill={palette.stormCloud} />
      </Placement>
    </>
  );
}

Club.propTypes = {
  shaft: PropTypes.arrayOf(PropTypes.number).isRequired,
  type: PropTypes.oneOf(Object.keys(HEAD_PATHS)),
  headRotation: PropTypes.number,
};
