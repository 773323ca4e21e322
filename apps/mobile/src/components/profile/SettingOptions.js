import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import RadioMark from '../../design-system/components/RadioMark';
import { settingsChanged } from '../../store/settingsSlice';

/** Radio rows for the saved `setting`. A saved value that is not an option selects the first. */
export default function SettingOptions({ setting, options }) {
  const dispatch = useDispatch();
  const savedValue = useSelector((state) => state.settings[setting]);
  const selectedOption = options.find(({ value }) => value === savedValue) ?? options[0];
  return (
    <View role="radiogroup">
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option === selectedOption}
            title={option.title}
            subtitle={option.subtitle}
            trailing={<RadioMark isSelected={option === selectedOption} />}
            onPress={() => dispatch(settingsChanged({ [setting]: option.value }))}
          />
        ))}
      </ListGroup>
    </View>
  );
}

SettingOptions.propTypes = {
  setting: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.string,
      title: PropTypes.string.isRequired,
      subtitle: PropTypes.string,
    }),
  ).isRequired,
};
