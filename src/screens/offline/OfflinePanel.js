import { GroupTitle } from '../../components/lists/GroupTitle';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { Words } from '../../components/ui/Words';
import { GRADES } from '../../config/course';
import { offlineStrings as words } from '../../strings/offline';
import { palette } from '../../styles/theme';
import { keeper, useKeeper } from './keeper';

export function OfflinePanel() {
  const { phase, storedBytes, missingBytes, missingGrades } = useKeeper();
  const codes = GRADES.map(({ code }) => code).filter((code) => missingGrades.includes(code));
  const missing = codes.length ? words.missingGrades(codes.join(', ')) : words.missingVoice;
  return (
    <>
      <GroupTitle>{words.title}</GroupTitle>
      <Panel testID={`offline-${phase}`}>
        <Words bold color={phase === 'ready' ? palette.right : undefined}>
          {words.phases[phase]}
        </Words>
        {missingBytes > 0 && <ProgressTrack value={storedBytes} total={storedBytes + missingBytes} />}
        {(missingBytes > 0 || phase === 'ready') && <Words size="small">{missingBytes ? missing : words.voice}</Words>}
        {(phase === 'partial' || phase === 'full') && (
          <ActionButton
            variant="outlined"
            icon="download-outline"
            label={words.storeRest(Math.ceil(missingBytes / 1e6))}
            onPress={() => keeper.keep({ isAsked: true })}
          />
        )}
      </Panel>
    </>
  );
}
