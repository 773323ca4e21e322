import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CoachHeader from '../../components/coach/CoachHeader';
import CoachIntroduction from '../../components/coach/CoachIntroduction';
import Composer from '../../components/coach/Composer';
import MessageList from '../../components/coach/MessageList';
import OfflineBanner from '../../components/common/OfflineBanner';
import StorageBanner from '../../components/common/StorageBanner';
import StorageGate from '../../components/common/StorageGate';
import SearchResults from '../../components/search/SearchResults';
import Column from '../../design-system/components/Column';
import Screen from '../../design-system/components/Screen';
import SectionTitle from '../../design-system/components/SectionTitle';
import { spacing } from '../../design-system/tokens';
import { selectMessages } from '../../store/coach/coachSlice';
import { selectIsOnline } from '../../store/deviceSlice';

/** The chat with the AI coach. Offline, the typed question shows search results instead. */
export default function CoachChatScreen() {
  const { t } = useTranslation('coach');
  const messages = useSelector(selectMessages);
  const isOnline = useSelector(selectIsOnline);
  const [text, setText] = useState('');
  const [prefill, setPrefill] = useState({ key: 0, text: '' });
  const searchQuery = useDeferredValue(isOnline ? '' : text.trim());

  function prefillComposer(nextText) {
    setText(nextText);
    setPrefill(({ key }) => ({ key: key + 1, text: nextText }));
  }

  function renderBody() {
    if (searchQuery !== '') {
      return (
        <SearchResults
          query={searchQuery}
          header={<SectionTitle title={t('offlineResults')} note={t('offlineResultsNote')} />}
        />
      );
    }
    return messages.length > 0 ? (
      <MessageList messages={messages} />
    ) : (
      <CoachIntroduction
        showsExamples={text === '' || text === prefill.text}
        onSelectExample={prefillComposer}
      />
    );
  }

  return (
    <Screen>
      <CoachHeader />
      <StorageGate storageKey="coach">
        <Column gap="sm" style={styles.banners}>
          <StorageBanner />
          <OfflineBanner message={t('offline')} />
        </Column>
        {renderBody()}
        <Composer
          text={text}
          prefill={prefill}
          onChangeText={setText}
          onPrefill={prefillComposer}
        />
      </StorageGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
