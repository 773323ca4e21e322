import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { parseMarkup } from '../../domain/markup';
import { layoutStyles } from '../layoutStyles';
import { textVariantPropType } from '../propTypes';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

/** Renders content markup: paragraphs, list items and bold spans. Not for text that users write. */
function RichText({ text, variant = 'body' }) {
  const { typography } = useTheme();

  const renderSpans = (spans) =>
    spans.map((span) =>
      span.isBold ? (
        <Text key={span.index} style={typography.strong}>
          {span.text}
        </Text>
      ) : (
        span.text
      ),
    );

  return (
    <Column gap="sm">
      {parseMarkup(text).map(({ index, isListItem, spans }) =>
        isListItem ? (
          <Row key={index} gap="sm" align="flex-start">
            <AppText variant={variant} color="primary" style={typography.strong} aria-hidden>
              •
            </AppText>
            <AppText variant={variant} style={layoutStyles.fill}>
              {renderSpans(spans)}
            </AppText>
          </Row>
        ) : (
          <AppText key={index} variant={variant}>
            {renderSpans(spans)}
          </AppText>
        ),
      )}
    </Column>
  );
}

RichText.propTypes = { text: PropTypes.string.isRequired, variant: textVariantPropType };

export default memo(RichText);
