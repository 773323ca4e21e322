import PropTypes from 'prop-types';
import { useBottomInset } from '../../hooks/useBottomInset';
import { layoutStyles } from '../layoutStyles';
import { spacing } from '../tokens';
import Column from './Column';

/** Holds a screen's main actions below its body, clear of the home indicator. */
export default function ScreenFooter({ children }) {
  const bottomInset = useBottomInset();
  return (
    <Column
      gap="sm"
      style={[
        layoutStyles.gutter,
        { paddingTop: spacing.md, paddingBottom: bottomInset + spacing.md },
      ]}
    >
      {children}
    </Column>
  );
}

ScreenFooter.propTypes = { children: PropTypes.node };
