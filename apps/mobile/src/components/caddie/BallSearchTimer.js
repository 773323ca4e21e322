import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import AppText from '../../design-system/components/AppText';
import Banner from '../../design-system/components/Banner';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { getBallSearchTimer } from '../../domain/ballSearchTimer';
import { formatCountdown, MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { settingsChanged } from '../../store/settingsSlice';

const TICK_INTERVAL_MS = 250;

/** Counts down the three minutes that a search may take. */
export default function BallSearchTimer() {
  const { t } = useTranslation('caddie');
  const dispatch = useDispatch();
  const { clock, haptics } = useServices();
  const startedAtMs = useSelector((state) => state.settings.ballSearchStartedAtMs);
  const isRunning = getBallSearchTimer(startedAtMs, clock.now()).status === 'running';
  const nowMs = useNow(isRunning ? TICK_INTERVAL_MS : MINUTE_MS);
  const { status, remainingMs } = getBallSearchTimer(startedAtMs, nowMs);
  const isIdle = status === 'idle';

  useEffect(() => {
    if (status === 'expired') haptics.trigger('warning');
  }, [status, haptics]);

  return (
    <Card variant="hero">
      <Row justify="space-between" wraps>
        <View accessible role="timer">
          <AppText variant="caption" color="onHeroMuted">
            {t('timer.title')}
          </AppText>
          <AppText variant="display" color="onHero" style={layoutStyles.tabularDigits}>
            {formatCountdown(remainingMs)}
          </AppText>
        </View>
        <Button
          variant="onHero"
          icon={isIdle ? 'play' : 'refresh'}
          label={t(isIdle ? 'timer.start' : 'timer.reset')}
          onPress={() =>
            dispatch(settingsChanged({ ballSearchStartedAtMs: isIdle ? clock.now() : null }))
          }
        />
      </Row>
      {status === 'expired' && (
        <Banner isAnnounced tone="error" icon="alarm" message={t('timer.expired')} />
      )}
    </Card>
  );
}
