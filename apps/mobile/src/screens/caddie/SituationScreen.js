import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BallSearchTimer from '../../components/caddie/BallSearchTimer';
import CaseOptions from '../../components/caddie/CaseOptions';
import CaseSelector from '../../components/caddie/CaseSelector';
import PlayFormatChip from '../../components/caddie/PlayFormatChip';
import Deferred from '../../design-system/components/Deferred';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import RichText from '../../design-system/components/RichText';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SectionTitle from '../../design-system/components/SectionTitle';
import { useContent } from '../../hooks/useContent';

/** The ruling for one case of a situation. Without `caseId` it shows the most common case. */
export default function SituationScreen() {
  const { t } = useTranslation('caddie');
  const navigation = useNavigation();
  const { situationId, caseId } = useRoute().params;
  const { title, cases } = useContent().situationsById.get(situationId);
  const activeCase = cases.find(({ id }) => id === caseId) ?? cases[0];
  const selectCase = (id) => navigation.setParams({ caseId: id });

  return (
    <Screen>
      <ScreenHeader title={title} trailing={<PlayFormatChip />} />
      <CaseSelector cases={cases} caseId={activeCase.id} onSelect={selectCase} />
      <ScreenBody key={activeCase.id}>
        {activeCase.hasSearchTimer && <BallSearchTimer />}
        <RichText text={activeCase.condition} />
        <CaseOptions situationCase={activeCase} />
        <Deferred>
          <SectionTitle title={t('otherCases')} />
          <ListGroup>
            {cases
              .filter((otherCase) => otherCase !== activeCase)
              .map((otherCase) => (
                <ListRow
                  key={otherCase.id}
                  title={otherCase.title}
                  onPress={() => selectCase(otherCase.id)}
                />
              ))}
          </ListGroup>
        </Deferred>
      </ScreenBody>
    </Screen>
  );
}
