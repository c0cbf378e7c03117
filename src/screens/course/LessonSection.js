import { memo } from 'react';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { Pill } from '../../components/ui/Pill';
import { useGradualCount } from '../../hooks/useGradualCount';
import { strings } from '../../strings';
import { sectionLooks } from '../../styles/looks';
import { ItemPanel } from './ItemPanel';
import { SectionSteps } from './SectionSteps';

export const LessonSection = memo(function LessonSection({ section, isLive, isStaged, onItemLayout }) {
  const { id, kind, title, body, steps, imageAsset, tutor } = section;
  // The section that opens a lesson shows its text first, and the rest, mostly below the fold, a frame later.
  const isWhole = useGradualCount(1, isStaged ? 0 : 1) === 1;
  return (
    <ItemPanel
      id={id}
      targetType="lesson_section"
      title={title}
      badges={<Pill {...sectionLooks[kind]} label={strings.lesson.kinds[kind]} />}
      onItemLayout={onItemLayout}
    >
      <Markup text={body} />
      {isWhole && (
        <>
          {imageAsset && <Figure name={imageAsset} />}
          <SectionSteps steps={steps} tint={sectionLooks[kind].tint} unfolds={kind === 'example'} />
          <RobotSays mood={tutor.mood} title={strings.robot.titles[tutor.mood]} live={isLive}>
            <Markup text={tutor.text} />
          </RobotSays>
        </>
      )}
    </ItemPanel>
  );
});
