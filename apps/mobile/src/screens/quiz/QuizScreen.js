import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import QuizResults from '../../components/quiz/QuizResults';
import QuizRunner from '../../components/quiz/QuizRunner';
import Screen from '../../design-system/components/Screen';
import { selectActiveRun, selectAttempt } from '../../store/progress/progressSelectors';

/** The runner while the run `runId` is active, and its results once it is finished. */
export default function QuizScreen() {
  const { runId } = useRoute().params;
  const activeRun = useSelector(selectActiveRun);
  const attempt = useSelector((state) => selectAttempt(state, runId));
  return (
    <Screen>
      {activeRun?.id === runId && <QuizRunner key={runId} run={activeRun} />}
      {attempt && <QuizResults attempt={attempt} />}
    </Screen>
  );
}
