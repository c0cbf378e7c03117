import { memo } from 'react';
import { Figure } from '../../components/maths/Figure';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { Pill } from '../../components/ui/Pill';
import { strings } from '../../strings';
import { sectionLooks } from '../../styles/looks';
import { ItemPanel } from './ItemPanel';
import { SectionSteps } from './SectionSteps';

export const LessonSection = memo(function LessonSection({ section, isLive, onItemLayout }) {
  const { id, kind, title, body, steps, imageAsset, tutor } = section;
  return (
    <ItemPanel
      id={id}
      targetType="lesson_section"
      title={title}
      badges={<Pill {...sectionLooks[kind]} label={strings.lesson.kinds[kind]} />}
      onItemLayout={onItemLayout}
    >
      <Markup text={body} />
      {imageAsset && <Figure name={imageAsset} />}
      <SectionSteps steps={steps} tint={sectionLooks[kind].tint} unfolds={kind === 'example'} />
      <RobotSays mood={tutor.mood} title={strings.robot.titles[tutor.mood]} live={isLive}>
        <Markup text={tutor.text} />
      </RobotSays>
    </ItemPanel>
  );
});
