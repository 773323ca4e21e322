import { useTranslation } from 'react-i18next';
import PlayFormatSwitch from '../../components/caddie/PlayFormatSwitch';
import SituationGrid from '../../components/caddie/SituationGrid';
import StorageBanner from '../../components/common/StorageBanner';
import SearchView from '../../components/search/SearchView';
import Column from '../../design-system/components/Column';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';

/** The first screen: search, the play format and the situation tiles. */
export default function CaddieHomeScreen() {
  const { t } = useTranslation('caddie');
  return (
    <Screen>
      <ScreenHeader exit="none" title={t('title')} />
      <SearchView label={t('rules:search.label')} placeholder={t('searchPlaceholder')}>
        <SituationGrid
          header={
            <Column>
              <StorageBanner />
              <PlayFormatSwitch />
            </Column>
          }
        />
      </SearchView>
    </Screen>
  );
}
