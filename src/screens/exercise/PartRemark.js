import { EntryError } from '../../components/entry/EntryError';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { howToAnswer, remarkOn } from '../../domain/answers/wording';
import { refusalMessage } from '../../strings/entry';
import { exerciseStrings } from '../../strings/exercise';

const MOODS = {
  asked: 'thinking',
  nudged: 'thinking',
  comparing: 'explaining',
  revealed: 'explaining',
  solved: 'right',
  finished: 'celebrating',
  wrong: 'wrong',
  unfinished: 'explaining',
  unread: 'warning',
};

function textOf(part, { stage, judgement }, kind) {
  if (stage === 'asked') return howToAnswer(part, kind);
  if (stage === 'nudged') return part.nudge;
  if (stage === 'judged') return remarkOn(judgement) ?? part.nudge;
  return part.criteria?.map((criterion) => `- ${criterion}`).join('\n') ?? part.answer;
}

/** What Théo says of the part at hand. `onRewrite` takes the reading that the pupil picks for an ambiguous answer. */
export function PartRemark({ part, work, kind, endsExercise, onRewrite }) {
  const { stage, judgement } = work;
  const moment = stage === 'judged' ? judgement.verdict : stage === 'solved' && endsExercise ? 'finished' : stage;
  const title = exerciseStrings.titles[moment];
  return (
    <RobotSays
      testID={`remark-${moment}`}
      mood={MOODS[moment]}
      title={title}
      announced={moment !== 'asked' && (judgement ?? moment)}
    >
      {moment === 'unread' ? (
        <EntryError message={refusalMessage(judgement)} text={work.text} refusal={judgement} onPick={onRewrite} />
      ) : (
        <Markup text={textOf(part, work, kind)} />
      )}
    </RobotSays>
  );
}
