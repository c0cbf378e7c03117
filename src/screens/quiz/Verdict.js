import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { Words } from '../../components/ui/Words';
import { BLANK } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { tints } from '../../styles/theme';

/** Théo names the mistake behind the pupil's very choice, if any, then shows the working. */
export function Verdict({ question, answer, ...robot }) {
  const mistake = question.mistakes[answer];
  const mood = answer === BLANK ? 'explaining' : mistake ? 'wrong' : 'right';
  const titles = { explaining: strings.quiz.blank, wrong: strings.quiz.wrong, right: strings.quiz.right };
  return (
    <RobotSays testID="verdict" mood={mood} from="thinking" title={titles[mood]} {...robot}>
      {mistake && (
        <>
          <Markup text={mistake} />
          <Words bold color={tints.orange.ink}>
            {strings.quiz.working}
          </Words>
        </>
      )}
      <Markup text={question.explanation} />
    </RobotSays>
  );
}
