import PropTypes from 'prop-types';
import { Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';
import Shadow from './Shadow';

/** A marking stake 44 units tall, with the origin at its base. */
export default function Stake({ color, capColor, ...placement }) {
  return (
    <Placement {...placement}>
      <Shadow x={4} radius={10} />
      <Path d="M-5 0V-40L-2 -44H2L5 -40V0Q0 2 -5 0Z" fill={color} />
      {capColor && (
        <>
          <Path d="M-5 -31V-40L-2 -44H2L5 -40V-31Z" fill={capColor} />
          <Rect x={-5} y={-31.5} width={10} height={1.5} fill={palette.white} />
        </>
      )}
      <Path d="M1.5 1V-40L0.5 -44H2L5 -40V0Z" fill={palette.ink} fillOpacity={0.16} />
    </Placement>
  );
}

Stake.propTypes = {
  color: PropTypes.string.isRequired,
  capColor: PropTypes.string,
};
