import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import Picture from '../common/Picture';
import { situationPropType } from '../propTypes';

/** An illustrated tile that opens `situation` on its most common case. */
function SituationTile({ situation }) {
  const navigation = useNavigation();
  return (
    <Card
      isPadded={false}
      style={layoutStyles.fill}
      onPress={() => navigation.navigate('Situation', { situationId: situation.id })}
    >
      <Picture id={situation.icon} />
      <View style={styles.texts}>
        <AppText variant="subheading">{situation.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {situation.subtitle}
        </AppText>
      </View>
    </Card>
  );
}

SituationTile.propTypes = { situation: situationPropType.isRequired };

const styles = StyleSheet.create({ texts: { padding: spacing.md, paddingTop: spacing.sm + 2 } });

export default memo(SituationTile);
