import { memo } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { strings } from '../../strings';
import { exerciseStrings } from '../../strings/exercise';
import { wrappingRow } from '../../styles/theme';
import { SiteButton } from '../course/SiteButton';

const ICONS = { nudge: 'bulb-outline', method: 'book-outline', reveal: 'eye-outline' };
const GROWS = { flexGrow: 1 };

/** `onAsk` hears `nudge`, `method` or `reveal`. A part that is over keeps the method, and gains the worked solution. */
export const PartHelp = memo(function PartHelp({ isOver, canReveal, answerKeyUrl, onAsk }) {
  const offer = (name) => (
    <ActionButton
      grows
      size="small"
      variant="soft"
      label={exerciseStrings[name]}
      icon={ICONS[name]}
      onPress={() => onAsk(name)}
    />
  );
  return (
    <View style={wrappingRow}>
      {!isOver && offer('nudge')}
      {offer('method')}
      {!isOver && canReveal && offer('reveal')}
      {isOver && <SiteButton path={answerKeyUrl} icon="open-outline" label={strings.website.answerKey} style={GROWS} />}
    </View>
  );
});
