import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { useScrollProps } from '../../hooks/useScrollProps';
import { spacing } from '../tokens';

/** A screen's scrolling content, as a column. */
export default function ScreenBody({ hasFooter = false, ...scrollViewProps }) {
  const scrollProps = useScrollProps({ gap: spacing.md, hasFooter });
  return <ScrollView {...scrollProps} {...scrollViewProps} />;
}

ScreenBody.propTypes = { hasFooter: PropTypes.bool };
