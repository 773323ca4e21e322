import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../createStyleHook';
import { layoutStyles } from '../layoutStyles';
import { radii } from '../tokens';
import Card from './Card';
import Column from './Column';
import Row from './Row';

/** Placeholder cards that show while a list loads. */
export default function Skeleton({ rowCount = 3 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.block, styles.tag]} />
            <Column gap="sm" style={layoutStyles.fill}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

Skeleton.propTypes = { rowCount: PropTypes.number };

const useStyles = createStyleHook(({ colors }) => ({
  block: { borderRadius: radii.chip, backgroundColor: colors.track },
  tag: { width: 36, height: 36 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
}));
