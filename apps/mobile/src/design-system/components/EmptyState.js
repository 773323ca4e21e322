import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { actionPropType } from '../propTypes';
import { radii, spacing } from '../tokens';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';

/** Explains why there is nothing to show, and what to do next. */
export default function EmptyState({ picture, title, message, action }) {
  return (
    <Column style={styles.container}>
      <View style={styles.picture}>{picture}</View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

EmptyState.propTypes = {
  picture: PropTypes.node.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  action: actionPropType,
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  picture: {
    alignSelf: 'center',
    width: 220,
    height: 128,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  action: { alignSelf: 'center', minWidth: 180, marginTop: spacing.sm },
});
