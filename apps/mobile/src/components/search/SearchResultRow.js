import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Keyboard, Text } from 'react-native';
import ListRow from '../../design-system/components/ListRow';
import Tag from '../../design-system/components/Tag';
import { createStyleHook } from '../../design-system/createStyleHook';
import { highlightResult } from '../../domain/search/highlightResult';
import { useContent } from '../../hooks/useContent';
import Thumbnail, { THUMBNAIL_SIZE } from '../common/Thumbnail';

function getDestination({ type, id, situationId }) {
  if (type === 'case') return ['Situation', { situationId, caseId: id }];
  return type === 'term' ? ['Term', { termId: id }] : ['RuleDetail', { ruleRef: id }];
}

/** One search result with the words that match `query` highlighted. */
export default function SearchResultRow({ result, query }) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const content = useContent();
  const { titleSpans, excerptSpans } = highlightResult(content, query, result);
  const ruleRef = result.ruleRefs.join(', ');

  const renderSpans = (spans) =>
    spans.map((span) =>
      span.isMatch ? (
        <Text key={span.index} style={styles.match}>
          {span.text}
        </Text>
      ) : (
        span.text
      ),
    );

  const getTypeProps = () => {
    if (result.type === 'case') {
      const { icon } = content.situationsById.get(result.situationId);
      return { overline: t('search.caseResult', { ruleRef }), leading: <Thumbnail id={icon} /> };
    }
    if (result.type === 'term') {
      return {
        overline: t('search.termResult', { ruleRef }),
        leading: <Tag icon="text" minWidth={THUMBNAIL_SIZE} />,
      };
    }
    return { leading: <Tag label={result.id} minWidth={THUMBNAIL_SIZE} /> };
  };

  const openResult = () => {
    Keyboard.dismiss();
    navigation.navigate(...getDestination(result));
  };

  return (
    <ListRow
      {...getTypeProps()}
      title={renderSpans(titleSpans)}
      subtitle={renderSpans(excerptSpans)}
      subtitleLineCount={2}
      trailing={null}
      onPress={openResult}
    />
  );
}

SearchResultRow.propTypes = {
  result: PropTypes.shape({
    type: PropTypes.oneOf(['case', 'subRule', 'rule', 'term']).isRequired,
    id: PropTypes.string.isRequired,
    situationId: PropTypes.string,
    ruleRefs: PropTypes.arrayOf(PropTypes.string).isRequired,
  }).isRequired,
  query: PropTypes.string.isRequired,
};

const useStyles = createStyleHook(({ colors, typography }) => ({
  match: { ...typography.strong, color: colors.text, backgroundColor: colors.warningContainer },
}));
