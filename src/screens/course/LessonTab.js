import { useNavigation } from '@react-navigation/native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { LinkRow } from '../../components/lists/LinkRow';
import { ActionButton } from '../../components/ui/ActionButton';
import { strings } from '../../strings';
import { toolLooks } from '../../styles/looks';
import { LessonSection } from './LessonSection';
import { useItemsShown } from './useItemsShown';

export function LessonTab({ content: { chapter, sections }, place, onDone }) {
  const navigation = useNavigation();
  const { shown, isWhole } = useItemsShown(sections, place.targetId);
  const liveId = place.readingId ?? sections[0].id;
  return (
    <>
      {shown.map((section) => (
        <LessonSection
          key={section.id}
          section={section}
          isLive={section.id === liveId}
          isStaged={section === sections[0] && !place.targetId}
          onItemLayout={place.onItemLayout}
        />
      ))}
      {isWhole && (
        <>
          <ActionButton label={strings.lesson.toExercises} icon="arrow-forward" onPress={onDone} />
          {chapter.toolIds.length > 0 && <GroupTitle>{strings.chapter.helpfulTools}</GroupTitle>}
          {chapter.toolIds.map((toolId) => (
            <LinkRow
              key={toolId}
              {...toolLooks[toolId]}
              title={strings.tools.names[toolId]}
              onPress={() => navigation.push('Tool', { toolId })}
            />
          ))}
        </>
      )}
    </>
  );
}
