import PropTypes from 'prop-types';
import { memo } from 'react';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import RichText from '../../design-system/components/RichText';
import ScreenBody from '../../design-system/components/ScreenBody';
import Picture from '../common/Picture';
import RuleChips from '../common/RuleChips';

const RECAP_IMAGE = 'flagstick';

/** One page of a lesson. A page that is not current is hidden from screen readers. */
function LessonPage({ page, width, isCurrent }) {
  const text = (
    <>
      <AppText variant="title" role="heading">
        {page.title}
      </AppText>
      <RichText text={page.text} variant="reading" />
    </>
  );
  return (
    <ScreenBody hasFooter aria-hidden={!isCurrent} style={{ width }}>
      <Picture id={page.image ?? RECAP_IMAGE} aspectRatio={1.88} isRounded />
      {page.id === 'recap' ? <Card variant="highlighted">{text}</Card> : text}
      {page.ruleRef && <RuleChips ruleRefs={[page.ruleRef]} />}
    </ScreenBody>
  );
}

LessonPage.propTypes = {
  page: PropTypes.shape({
    id: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    text: PropTypes.string.isRequired,
    image: PropTypes.string,
    ruleRef: PropTypes.string,
  }).isRequired,
  width: PropTypes.number.isRequired,
  isCurrent: PropTypes.bool.isRequired,
};

export default memo(LessonPage);
