import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import Chip from '../../design-system/components/Chip';
import ChipGroup from '../../design-system/components/ChipGroup';
import { useContent } from '../../hooks/useContent';

/** Links that open the definition of each of `termIds`. */
export default function TermChips({ termIds }) {
  const navigation = useNavigation();
  const { termsById } = useContent();
  return (
    <ChipGroup>
      {termIds.map((termId) => (
        <Chip
          key={termId}
          label={termsById.get(termId).word}
          onPress={() => navigation.navigate('Term', { termId })}
        />
      ))}
    </ChipGroup>
  );
}

TermChips.propTypes = { termIds: PropTypes.arrayOf(PropTypes.string).isRequired };
