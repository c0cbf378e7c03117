import { useMemo } from 'react';
import { MathsKeypad } from '../../../components/entry/MathsKeypad';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Words } from '../../../components/ui/Words';
import { keysFor } from '../../../domain/tools/typing';
import { toolStrings } from '../../../strings/tools';
import { whyBlocked } from '../../../strings/tools/messages';
import { palette } from '../../../styles/theme';

/** Calculate, or the keypad while a field is edited, under what still keeps it disabled. */
export function ToolFooter({ form, focus, onCalculate }) {
  const { editing, entry } = focus;
  const signs = useMemo(() => editing?.keys && keysFor(editing, form.gradeCode), [editing, form.gradeCode]);
  const reason = whyBlocked(form.fields, form.pending);
  return (
    <>
      {reason && (
        <Words testID="why-blocked" centred size="small" color={palette.muted}>
          {reason}
        </Words>
      )}
      {editing && editing.kind !== 'points' ? (
        <MathsKeypad
          entry={entry}
          signs={signs}
          submitLabel={toolStrings.calculate}
          canSubmit={form.isValid}
          onSubmit={onCalculate}
        />
      ) : (
        <ActionButton label={toolStrings.calculate} disabled={!form.isValid} onPress={onCalculate} />
      )}
    </>
  );
}
