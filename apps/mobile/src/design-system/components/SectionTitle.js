import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { layoutStyles } from '../layoutStyles';
import { spacing } from '../tokens';
import AppText from './AppText';
import Row from './Row';

/** A section heading with an optional muted `note` at its end. */
export default function SectionTitle({ title, note, isInList = false }) {
  return (
    <Row gap="xs" justify="space-between" wraps style={isInList ? styles.inList : styles.inColumn}>
      <AppText variant="heading" role="heading" style={layoutStyles.shrink}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
          {note}
        </AppText>
      ) : null}
    </Row>
  );
}

SectionTitle.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  /** True in a virtualised list, whose container puts no gap between its children. */
  isInList: PropTypes.bool,
};

const styles = StyleSheet.create({
  inColumn: { paddingTop: spacing.sm },
  inList: { paddingTop: spacing.sm + spacing.md, paddingBottom: spacing.md },
});
