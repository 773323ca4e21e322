import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import { layoutStyles } from '../../design-system/layoutStyles';

/** A circle with the first character of `name`, or a person icon without one. */
export default function Avatar({ name, size = 40 }) {
  const { colors, outline } = useTheme();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.primaryContainer,
  };
  return (
    <View aria-hidden style={[layoutStyles.centered, outline, circle]}>
      {name ? (
        <AppText
          variant={size > 40 ? 'title' : 'subheading'}
          color="primary"
          allowFontScaling={false}
        >
          {Array.from(name)[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="primary" />
      )}
    </View>
  );
}

Avatar.propTypes = { name: PropTypes.string, size: PropTypes.number };
