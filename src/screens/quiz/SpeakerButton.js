import { IconAction } from '../../components/ui/IconAction';
import { strings } from '../../strings';
import { palette } from '../../styles/theme';

/** Plays or stops a clip. There is no button for a clip that cannot be played. */
export function SpeakerButton({ voice, clip, label }) {
  const isBusy = voice.isBusyWith(clip);
  return (
    voice.canPlay(clip) && (
      <IconAction
        icon={isBusy ? 'stop-circle' : 'volume-high'}
        color={palette.teal}
        label={isBusy ? strings.quiz.stopListening : label}
        onPress={() => (isBusy ? voice.stop() : voice.play(clip, true))}
      />
    )
  );
}
