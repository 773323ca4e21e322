import { UNANSWERED } from '@redstake/content';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Row from '../../design-system/components/Row';
import Touchable from '../../design-system/components/Touchable';
import { createStyleHook } from '../../design-system/createStyleHook';
import { layoutStyles } from '../../design-system/layoutStyles';
import { radii, touchTarget } from '../../design-system/tokens';
import { runPropType } from '../propTypes';

/** Every question of `run` as a numbered button: filled if answered, dashed if not. */
export default function QuestionGrid({ run, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  return (
    <Row gap="xs" justify="center" wraps>
      {run.questionIds.map((questionId, index) => {
        const isAnswered = run.answers[index] !== UNANSWERED;
        return (
          <Touchable
            key={questionId}
            aria-label={t(isAnswered ? 'overview.answered' : 'overview.unanswered', {
              position: index + 1,
            })}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              layoutStyles.centered,
              isAnswered ? styles.answered : styles.unanswered,
            ]}
          >
            <AppText variant="label" color={isAnswered ? 'onPrimary' : 'text'}>
              {index + 1}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

QuestionGrid.propTypes = { run: runPropType.isRequired, onSelect: PropTypes.func.isRequired };

const useStyles = createStyleHook(({ colors }) => ({
  cell: { minWidth: touchTarget.regular, minHeight: touchTarget.regular, borderRadius: radii.chip },
  answered: { backgroundColor: colors.primary },
  unanswered: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textMuted },
}));
