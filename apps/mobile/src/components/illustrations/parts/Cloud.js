import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A cloud, with the origin at the centre of its base. */
export default function Cloud({ color = palette.white, ...placement }) {
  return (
    <Placement {...placement}>
      <Path
        d="M-20 0a6 6 0 0 1 0 -12h2a12 12 0 0 1 22 -4a8.5 8.5 0 0 1 13 6h3a5 5 0 0 1 0 10Z"
        fill={color}
      />
    </Placement>
  );
}

Cloud.propTypes = { color: PropTypes.string };
