import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import Icon from '../../design-system/components/Icon';
import Row from '../../design-system/components/Row';
import ScreenBody from '../../design-system/components/ScreenBody';
import { layoutStyles } from '../../design-system/layoutStyles';
import Picture from '../common/Picture';

const EXAMPLES = ['cartPath', 'movedBall', 'bunker'];

/** The empty chat: what the coach does, and example questions. */
export default function CoachIntroduction({ showsExamples, onSelectExample }) {
  const { t } = useTranslation('coach');
  return (
    <ScreenBody>
      <Picture id="referee" aspectRatio={2.4} isRounded />
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {t('emptyTitle')}
        </AppText>
        <AppText color="textMuted">{t('emptyMessage')}</AppText>
      </Column>
      <Column gap="sm">
        {showsExamples &&
          EXAMPLES.map((example) => (
            <Card key={example} onPress={() => onSelectExample(t(`examples.${example}`))}>
              <Row>
                <Icon name="chatbubble-outline" size={20} color="primary" />
                <AppText style={layoutStyles.fill}>{t(`examples.${example}`)}</AppText>
              </Row>
            </Card>
          ))}
      </Column>
    </ScreenBody>
  );
}

CoachIntroduction.propTypes = {
  showsExamples: PropTypes.bool.isRequired,
  onSelectExample: PropTypes.func.isRequired,
};
