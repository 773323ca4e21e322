import PropTypes from 'prop-types';
import { layoutStyles } from '../layoutStyles';
import { actionPropType } from '../propTypes';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Row from './Row';

/** The brand-green card that leads a screen, with its main action. */
export default function HeroCard({ overline, title, trailing, action }) {
  return (
    <Card variant="hero">
      <Row>
        <Column gap="xs" style={layoutStyles.fill}>
          <AppText variant="caption" color="onHeroMuted">
            {overline}
          </AppText>
          {typeof title === 'string' ? (
            <AppText variant="heading" color="onHero">
              {title}
            </AppText>
          ) : (
            title
          )}
        </Column>
        {trailing}
      </Row>
      {action && <Button variant="onHero" {...action} />}
    </Card>
  );
}

HeroCard.propTypes = {
  overline: PropTypes.string.isRequired,
  title: PropTypes.node.isRequired,
  trailing: PropTypes.node,
  action: actionPropType,
};
