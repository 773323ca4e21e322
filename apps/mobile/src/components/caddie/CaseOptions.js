import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Deferred from '../../design-system/components/Deferred';
import SectionTitle from '../../design-system/components/SectionTitle';
import { groupOptions } from '../../domain/caddieOptions';
import { selectPlayFormat } from '../../store/settingsSlice';
import { casePropType } from '../propTypes';
import OptionCard from './OptionCard';

function renderCards(options, firstNumber, choiceCount) {
  return options.map((option, index) => (
    <OptionCard
      key={option.id}
      option={option}
      number={firstNumber + index}
      choiceCount={choiceCount}
    />
  ));
}

/** A case's choices, then the consequences of a breach, then its Local Rule options. */
export default function CaseOptions({ situationCase }) {
  const { t } = useTranslation('caddie');
  const { choices, breaches, localRuleOptions } = groupOptions(
    situationCase,
    useSelector(selectPlayFormat),
  );
  return (
    <>
      {renderCards(choices.slice(0, 1), 1, choices.length)}
      <Deferred>
        {renderCards(choices.slice(1), 2, choices.length)}
        {breaches.length > 0 && (
          <SectionTitle title={t(choices.length > 0 ? 'ifBreached' : 'consequences')} />
        )}
        {breaches.map((option) => (
          <OptionCard key={option.id} option={option} />
        ))}
        {localRuleOptions.length > 0 && <SectionTitle title={t('localRules')} />}
        {renderCards(localRuleOptions, choices.length + 1)}
      </Deferred>
    </>
  );
}

CaseOptions.propTypes = { situationCase: casePropType.isRequired };
