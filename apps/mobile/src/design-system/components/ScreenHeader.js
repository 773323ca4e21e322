import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { layoutStyles } from '../layoutStyles';
import { spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' };
const LONG_TITLE_LENGTH = 12;

function getTitleVariant(title, hasExit) {
  if (!hasExit) return 'display';
  return title.length > LONG_TITLE_LENGTH ? 'heading' : 'title';
}

/**
 * A screen's title bar. `exit` selects the button that leaves the screen; a tab's first screen has
 * `none`, and a larger title. `children` take the title's position.
 */
export default function ScreenHeader({ title, exit = 'back', trailing, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasExit = exit !== 'none';
  return (
    <Row gap="xs" style={[styles.header, hasExit && styles.withExit]}>
      {hasExit && (
        <IconButton icon={EXIT_ICONS[exit]} label={t(`actions.${exit}`)} onPress={goBack} />
      )}
      <View style={layoutStyles.fill}>
        {title ? (
          <AppText variant={getTitleVariant(title, hasExit)} role="heading">
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      {trailing && (
        <View style={[styles.trailing, { maxWidth: hasExit ? '50%' : '64%' }]}>{trailing}</View>
      )}
    </Row>
  );
}

ScreenHeader.propTypes = {
  title: PropTypes.string,
  exit: PropTypes.oneOf(['back', 'close', 'none']),
  trailing: PropTypes.node,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  header: {
    minHeight: touchTarget.large + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  withExit: { paddingLeft: spacing.xs },
  trailing: { marginLeft: spacing.sm },
});
