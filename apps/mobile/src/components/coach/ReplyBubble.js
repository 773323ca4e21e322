import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import IconButton from '../../design-system/components/IconButton';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import { useCoachActions } from '../../hooks/useCoachActions';
import RuleChips from '../common/RuleChips';
import { messagePropType } from '../propTypes';

/** The coach's answer as plain text, with its rules and the report action. */
function ReplyBubble({ message }) {
  const { t } = useTranslation('coach');
  const { reportReply } = useCoachActions();
  return (
    <View style={styles.container}>
      <Card style={styles.bubble}>
        <AppText selectable>{message.text}</AppText>
        {message.ruleRefs.length > 0 && <RuleChips ruleRefs={message.ruleRefs} />}
      </Card>
      <Row gap="xs">
        <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
          {t(message.isReported ? 'reported' : 'disclaimer')}
        </AppText>
        <IconButton
          icon={message.isReported ? 'flag' : 'flag-outline'}
          color="textMuted"
          label={t('report')}
          isDisabled={message.isReported}
          onPress={() => reportReply(message)}
        />
      </Row>
    </View>
  );
}

ReplyBubble.propTypes = { message: messagePropType.isRequired };

const styles = StyleSheet.create({
  container: { width: '92%' },
  bubble: { borderBottomLeftRadius: spacing.xs },
});

export default memo(ReplyBubble);
