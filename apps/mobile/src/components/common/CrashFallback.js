import { useNavigationState } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import Illustration from '../illustrations/Illustration';

/** Replaces a screen that threw while rendering. */
export default function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const canGoBack = useNavigationState(({ index }) => index > 0);
  return (
    <Screen>
      <ScreenHeader exit={canGoBack ? 'back' : 'none'} />
      <ScreenBody>
        <EmptyState
          picture={<Illustration id="unplayable-bush" />}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
        />
      </ScreenBody>
    </Screen>
  );
}

CrashFallback.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
