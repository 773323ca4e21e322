import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { advanceTimer } from '../../domain/quiz/examTimer';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { tickRunTimer } from '../../store/progress/runThunks';

const SAVE_INTERVAL_MS = 5 * SECOND_MS;
const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;

/** Shows the active run's remaining time, saves it periodically and submits the run at 0. */
export default function ExamCountdown({ timer }) {
  const { t } = useTranslation('quiz');
  const dispatch = useDispatch();
  const nowMs = useNow(SECOND_MS);
  const { remainingMs } = advanceTimer(timer, nowMs);
  const isTickDue = remainingMs === 0 || Math.abs(nowMs - timer.lastTickAt) >= SAVE_INTERVAL_MS;

  useEffect(() => {
    if (isTickDue) dispatch(tickRunTimer());
  }, [isTickDue, dispatch]);

  const time = formatCountdown(remainingMs);
  const color = remainingMs <= WARNING_THRESHOLD_MS ? 'error' : 'text';
  return (
    <Row gap="xs" accessible role="timer" aria-label={t('timeLeft', { time })}>
      <Icon name="timer-outline" size={20} color={color} />
      <AppText variant="subheading" color={color} style={layoutStyles.tabularDigits}>
        {time}
      </AppText>
    </Row>
  );
}

ExamCountdown.propTypes = {
  timer: PropTypes.shape({
    remainingMs: PropTypes.number.isRequired,
    lastTickAt: PropTypes.number.isRequired,
  }).isRequired,
};
