import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TypedReading } from '../../../components/entry/TypedReading';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Panel } from '../../../components/ui/Panel';
import { Segments } from '../../../components/ui/Segments';
import { TOOL_MODES } from '../../../domain/tools';
import { findUnit } from '../../../domain/tools/unitTable';
import { toolStrings } from '../../../strings/tools';
import { radius, tints, wrappingRow } from '../../../styles/theme';
import { LiveMarkup } from '../LiveMarkup';
import { ChipChoice } from './ChipChoice';
import { TypedFields } from './TypedFields';

const MODE_COLUMNS = { 'cross-multiplication': 2, fractions: 3 };

const optionOf = (toolId, id) => ({
  value: id,
  label: id === 'main' ? toolStrings.mainModes[toolId] : toolStrings.modes[id],
  spoken: toolStrings.spokenModes[id],
});

const ModeChoice = memo(function ModeChoice({ toolId, modeId, onChange }) {
  const modes = TOOL_MODES[toolId];
  return (
    modes.length > 1 && (
      <Segments
        label={toolStrings.modeChoice}
        options={modes.map(({ id }) => optionOf(toolId, id))}
        columns={MODE_COLUMNS[toolId]}
        value={modeId}
        onChange={onChange}
      />
    )
  );
});

export function ToolForm({ toolId, form, focus, onSubmit }) {
  const { mode, input, fields } = form;
  const chosen = fields.filter(({ choices }) => choices);
  const typed = fields.filter(({ choices }) => !choices);
  const [{ kind, source, options }] = typed;
  const isList = kind === 'list';
  const symbols = { unit: (id) => findUnit(id).symbol, corner: (rank) => form.points[rank - 1] };

  // A series can be 200 values long, so it is read back under its field, where it pushes nothing out of sight.
  const problem = (
    <View testID="problem" style={[styles.problem, !isList && styles.tall]}>
      <LiveMarkup text={form.problem} size={isList ? 'body' : 'bar'} />
    </View>
  );

  return (
    <Panel>
      <ModeChoice toolId={toolId} modeId={mode.id} onChange={form.chooseMode} />
      {!isList && kind !== 'maths' && problem}
      <TypedFields fields={typed} form={form} focus={focus} onSubmit={onSubmit} />
      {isList && problem}
      {kind === 'maths' && <TypedReading text={source(input.text)} options={options} />}
      {chosen.map(({ name, label, choices, kind: chipKind }) => (
        <ChipChoice
          key={name}
          label={label}
          choices={choices}
          symbolOf={symbols[chipKind]}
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
        {toolId === 'units' && (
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
