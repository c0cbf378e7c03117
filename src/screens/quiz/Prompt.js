import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';

export function Prompt({ question }) {
  return (
    <>
      <Markup text={question.prompt} />
      {question.imageAsset && <Figure name={question.imageAsset} />}
    </>
  );
}
