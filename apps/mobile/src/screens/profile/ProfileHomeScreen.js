import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import StorageBanner from '../../components/common/StorageBanner';
import CertificateList from '../../components/profile/CertificateList';
import DeleteOnlineDataButton from '../../components/profile/DeleteOnlineDataButton';
import DisplayNameRow from '../../components/profile/DisplayNameRow';
import SubscriptionCard from '../../components/profile/SubscriptionCard';
import Icon from '../../design-system/components/Icon';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SectionTitle from '../../design-system/components/SectionTitle';
import Tag from '../../design-system/components/Tag';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useOpenUrl } from '../../hooks/useOpenUrl';

/** The display name, subscription, certificates, settings and the user's online data. */
export default function ProfileHomeScreen() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { openServerPage } = useOpenUrl();
  const { language, appearance, handedness } = useSelector((state) => state.settings);

  const renderScreenRow = (screenName, icon, title, subtitle) => (
    <ListRow
      leading={<Tag icon={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(screenName)}
    />
  );
  const renderPageRow = (path, icon, title) => (
    <ListRow
      role="link"
      leading={<Tag icon={icon} />}
      title={title}
      trailing={<Icon name="open-outline" size={20} color="textMuted" />}
      onPress={() => openServerPage(path)}
    />
  );

  return (
    <Screen>
      <ScreenHeader exit="none" title={t('common:tabs.profile')} />
      <ScreenBody>
        <StorageBanner />
        <ListGroup>
          <DisplayNameRow />
        </ListGroup>
        <SubscriptionCard />
        <SectionTitle title={t('settings')} />
        <ListGroup>
          {renderScreenRow(
            'Language',
            'language',
            t('language.title'),
            LANGUAGE_NAMES[language] ?? t('language.auto'),
          )}
          {renderScreenRow(
            'Appearance',
            'sunny',
            t('appearance.title'),
            t(`appearance.${appearance}.title`),
          )}
          {renderScreenRow(
            'Handedness',
            'hand-left',
            t('handedness.title'),
            t(`handedness.${handedness}`),
          )}
        </ListGroup>
        <SectionTitle title={t('certificates.title')} />
        <CertificateList />
        <SectionTitle title={t('aboutAndPrivacy')} />
        <ListGroup>
          {renderScreenRow('About', 'information-circle', t('about.title'))}
          {renderPageRow('/privacy', 'shield-checkmark', t('common:privacy'))}
          {renderPageRow('/terms', 'document-text', t('common:terms'))}
        </ListGroup>
        <DeleteOnlineDataButton />
      </ScreenBody>
    </Screen>
  );
}
