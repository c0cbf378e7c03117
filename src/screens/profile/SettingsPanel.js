import { useState } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { ConfirmBox } from '../../components/ui/ConfirmBox';
import { Panel } from '../../components/ui/Panel';
import { Segments } from '../../components/ui/Segments';
import { Words } from '../../components/ui/Words';
import { GRADES } from '../../config/course';
import { useProgressActions, useSetting } from '../../context/ProgressContext';
import { strings } from '../../strings';
import { SettingSwitch } from './SettingSwitch';

const GRADE_OPTIONS = GRADES.map(({ code }) => ({ value: code, label: code }));

export function SettingsPanel() {
  const { reset } = useProgressActions();
  const [gradeCode, setGradeCode] = useSetting('preferredGrade');
  const [isAsking, setAsking] = useState(false);
  const words = strings.profile;

  function confirmReset() {
    setAsking(false);
    reset();
  }

  return (
    <Panel>
      <Words>{words.preferredGrade}</Words>
      <Segments
        columns={4}
        label={words.preferredGrade}
        options={GRADE_OPTIONS}
        value={gradeCode}
        onChange={setGradeCode}
      />
      <SettingSwitch name="audioEnabled" label={words.audio} />
      <SettingSwitch name="hapticsEnabled" label={words.haptics} />
      <ActionButton variant="danger" icon="trash-outline" label={words.reset} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmBox wording={words.confirmReset} onConfirm={confirmReset} onCancel={() => setAsking(false)} />
      )}
    </Panel>
  );
}
