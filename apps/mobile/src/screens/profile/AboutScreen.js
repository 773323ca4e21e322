import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import BrandMark from '../../components/common/BrandMark';
import { useServices } from '../../context/ServicesContext';
import AppText from '../../design-system/components/AppText';
import Column from '../../design-system/components/Column';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { layoutStyles } from '../../design-system/layoutStyles';
import { selectUserId } from '../../store/identitySlice';

const TOPICS = ['edition', 'independence', 'authority'];

/** The version, the rules edition and the statement of independence. */
export default function AboutScreen() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { device } = useServices();
  const userId = useSelector(selectUserId);
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenBody>
        <Column gap="xs" style={[layoutStyles.centered, layoutStyles.padded]}>
          <BrandMark size={88} />
          <AppText variant="display">Redstake</AppText>
          <AppText color="textMuted">
            {t('about.version', { version: device.getAppVersion() })}
          </AppText>
          {userId && (
            <AppText variant="small" color="textMuted" isCentered selectable>
              {t('about.profileId', { userId })}
            </AppText>
          )}
        </Column>
        <ListGroup>
          {TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`about.${topic}.title`)}
              subtitle={t(`about.${topic}.text`)}
            />
          ))}
          <ListRow title={t('about.licences')} onPress={() => navigation.navigate('Licences')} />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
