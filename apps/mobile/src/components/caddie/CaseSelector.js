import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { coursePalette } from '../../design-system/coursePalette';
import { spacing } from '../../design-system/tokens';
import { casePropType } from '../propTypes';

/** Switches between a situation's cases. */
export default function CaseSelector({ cases, caseId, onSelect }) {
  const { t } = useTranslation('caddie');
  const segments = cases.map(({ id, label, stakeColor }) => ({
    value: id,
    label,
    leading: stakeColor && (
      <View style={[styles.stake, { backgroundColor: coursePalette[stakeColor] }]} />
    ),
  }));
  return (
    <View style={styles.container}>
      <SegmentedControl
        isScrollable
        label={t('cases')}
        segments={segments}
        value={caseId}
        onChange={onSelect}
      />
    </View>
  );
}

CaseSelector.propTypes = {
  cases: PropTypes.arrayOf(casePropType).isRequired,
  caseId: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  stake: {
    width: 8,
    height: 17,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: 'rgba(0, 0, 0, 0.3)',
  },
});
