import { ActionButton } from '../../components/ui/ActionButton';
import { tutorStrings } from '../../strings/tutor';

/** Says that choices lie below the screen, and goes there. */
export function ChoicesCue({ view }) {
  const label = tutorStrings.run.seeChoices;
  return (
    view.hasMore && <ActionButton size="small" variant="soft" icon="arrow-down" label={label} onPress={view.showRest} />
  );
}
