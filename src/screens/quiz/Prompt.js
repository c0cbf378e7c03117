import { memo } from 'react';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';

export const Prompt = memo(function Prompt({ question }) {
  return (
    <>
      <Markup text={question.prompt} />
      {question.imageAsset && <Figure name={question.imageAsset} />}
    </>
  );
});
