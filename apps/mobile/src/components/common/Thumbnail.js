import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../design-system/tokens';
import Illustration from '../illustrations/Illustration';

export const THUMBNAIL_SIZE = 56;

/** A square crop of the illustration `id`. */
export default function Thumbnail({ id, size = THUMBNAIL_SIZE }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Illustration id={id} />
    </View>
  );
}

Thumbnail.propTypes = { id: PropTypes.string.isRequired, size: PropTypes.number };

const styles = StyleSheet.create({ frame: { borderRadius: radii.chip, overflow: 'hidden' } });
