import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Chip from '../../design-system/components/Chip';
import ChipGroup from '../../design-system/components/ChipGroup';

/** Links that open Rule detail at each of `ruleRefs`. */
export default function RuleChips({ ruleRefs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipGroup>
      {ruleRefs.map((ruleRef) => (
        <Chip
          key={ruleRef}
          icon="book-outline"
          label={t('rule', { ruleRef })}
          onPress={() => navigation.navigate('RuleDetail', { ruleRef })}
        />
      ))}
    </ChipGroup>
  );
}

RuleChips.propTypes = { ruleRefs: PropTypes.arrayOf(PropTypes.string).isRequired };
