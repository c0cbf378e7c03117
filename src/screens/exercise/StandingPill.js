import { Pill } from '../../components/ui/Pill';
import { exerciseStrings } from '../../strings/exercise';

export const STANDING_LOOKS = {
  started: { icon: 'ellipsis-horizontal-circle', tint: 'grey' },
  redo: { icon: 'refresh-circle', tint: 'orange' },
  helped: { icon: 'checkmark-circle-outline', tint: 'blue' },
  alone: { icon: 'checkmark-circle', tint: 'green' },
};

export function StandingPill({ standing }) {
  return <Pill {...STANDING_LOOKS[standing]} label={exerciseStrings.standings[standing]} />;
}
