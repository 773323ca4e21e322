import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { radii } from '../../design-system/tokens';
import Diagram from '../diagrams/Diagram';
import Illustration from '../illustrations/Illustration';
import { ILLUSTRATION_SCENES } from '../illustrations/illustrationScenes';

/** The illustration or diagram `id` at full width. `aspectRatio` crops illustrations only. */
export default function Picture({ id, aspectRatio = 2.1, isRounded = false }) {
  const handedness = useSelector((state) => state.settings.handedness);
  const isIllustration = id in ILLUSTRATION_SCENES;
  return (
    <View style={[isIllustration && { aspectRatio }, isRounded && styles.rounded]}>
      {isIllustration ? <Illustration id={id} /> : <Diagram id={id} handedness={handedness} />}
    </View>
  );
}

Picture.propTypes = {
  id: PropTypes.string.isRequired,
  aspectRatio: PropTypes.number,
  isRounded: PropTypes.bool,
};

const styles = StyleSheet.create({ rounded: { borderRadius: radii.card, overflow: 'hidden' } });
