import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Panel } from '../../../components/ui/Panel';
import { Segments } from '../../../components/ui/Segments';
import { TOOL_MODES } from '../../../domain/tools';
import { toolStrings } from '../../../strings/tools';
import { fieldLabel } from '../../../strings/tools/messages';
import { radius, tints, wrappingRow } from '../../../styles/theme';
import { LiveMarkup } from '../LiveMarkup';
import { TypedFields } from './TypedFields';
import { UnitChoice } from './UnitChoice';

const optionOf = ({ id }) => ({ value: id, label: toolStrings.modes[id], spoken: toolStrings.spokenModes[id] });

export function ToolForm({ toolId, form, caret, onSubmit }) {
  const { mode, input } = form;
  const modes = TOOL_MODES[toolId];
  const fields = mode.fields.map((field) => ({ ...field, label: fieldLabel(toolId, mode.id, field.name) }));
  const units = fields.filter(({ kind }) => kind === 'unit');
  const typed = fields.filter(({ kind }) => kind !== 'unit');
  const isList = typed[0].kind === 'list';

  // A series can be 200 values long, so it is read back under its field, where it pushes nothing out of sight.
  const problem = (
    <View testID="problem" style={[styles.problem, !isList && styles.tall]}>
      <LiveMarkup text={form.problem} size={isList ? 'body' : 'bar'} />
    </View>
  );

  return (
    <Panel>
      {modes.length > 1 && (
        <Segments
          label={toolStrings.modeChoice}
          options={modes.map(optionOf)}
          value={mode.id}
          onChange={form.chooseMode}
        />
      )}
      {!isList && problem}
      <TypedFields fields={typed} form={form} caret={caret} onSubmit={onSubmit} />
      {isList && problem}
      {units.map(({ name, label, choices }) => (
        <UnitChoice
          key={name}
          label={label}
          choices={choices}
          value={input[name]}
          onChange={(id) => form.change({ [name]: id })}
        />
      ))}
      <View style={wrappingRow}>
        {(form.isBlank || form.showsExample) && (
          <ActionButton
            variant="soft"
            size="small"
            icon="bulb-outline"
            label={form.isBlank ? toolStrings.example : toolStrings.anotherExample}
            onPress={form.fillExample}
          />
        )}
        {!form.isBlank && (
          <ActionButton
            variant="soft"
            size="small"
            icon="backspace-outline"
            label={toolStrings.clear}
            onPress={form.clear}
          />
        )}
        {units.length > 0 && (
          <ActionButton
            variant="soft"
            size="small"
            icon="swap-vertical"
            label={toolStrings.swapUnits}
            onPress={() => form.change({ from: input.to, to: input.from })}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  problem: {
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    backgroundColor: tints.grey.ground,
  },
  tall: { minHeight: 76 },
});
