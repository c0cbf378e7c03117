import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { DOUBLE_TAP_MS } from '../../domain/doubleTap';
import { applyKey } from '../../domain/typed/keys';
import { MAX_LENGTH } from '../../domain/typed/parse';
import { useJustShown } from '../../hooks/useJustShown';
import { faces, palette, radius, row, tints, typeSizes } from '../../styles/theme';
import { Words } from '../ui/Words';

/**
 * A field that the keypad of `entry` types in, as do a real keyboard and the clipboard; the system keyboard stays shut.
 * `prefix` and `suffix` stand on its sides, and `hidesLabel` leaves the label to screen readers. `errorId` is the id of
 * its `EntryError`. `edit` replaces `applyKey`. Other props go to the TextInput.
 */
export function MathsField({
  entry,
  label,
  hidesLabel,
  prefix,
  suffix,
  errorId,
  edit = applyKey,
  style,
  ref,
  ...input
}) {
  // The second half of the double tap that brought it must not take the caret here.
  const isNew = useJustShown(DOUBLE_TAP_MS);
  const box = useRef(null);
  const selection = useRef(null);
  const [wanted, setWanted] = useState(null);
  const [isFocused, setFocused] = useState(false);
  useImperativeHandle(ref, () => box.current, []);

  const press = useLatestCallback((key) => {
    const { value } = input;
    // A browser's field tells its selection at any time; a phone's only through events.
    const { selectionStart: start, selectionEnd: end } = box.current;
    const known = start === undefined || !isFocused ? selection.current : { start, end };
    const place = known?.end <= value.length ? known : { start: value.length, end: value.length };
    const { text, caret } = edit(value, place, key);
    selection.current = { start: caret, end: caret };
    setWanted(selection.current);
    if (text !== value) input.onChangeText(text);
  });
  const field = useMemo(() => ({ press }), [press]);
  useEffect(() => entry.add(field), [entry, field]);

  useLayoutEffect(() => {
    if (!wanted) return;
    box.current.focus();
    (box.current.setSelection ?? box.current.setSelectionRange).call(box.current, wanted.start, wanted.end);
  }, [wanted]);

  return (
    <View style={[styles.field, isNew && styles.deaf, style]}>
      {!hidesLabel && (
        <Words bold size="small" aria-hidden>
          {label}
        </Words>
      )}
      <View style={row}>
        {prefix}
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={Boolean(errorId)}
          aria-describedby={errorId}
          inputMode="none"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          // One too many, so that a longer paste is refused and not read in part.
          maxLength={MAX_LENGTH + 1}
          placeholderTextColor={palette.muted}
          // A browser reads `blurOnSubmit`.
          {...(!input.multiline && { submitBehavior: 'submit', blurOnSubmit: false })}
          style={[styles.box, input.multiline && styles.tall, isFocused && styles.focused, errorId && styles.refused]}
          {...input}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
          onFocus={(event) => {
            entry.enter(field);
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  deaf: { pointerEvents: 'none' },
  box: {
    flex: 1,
    width: 0,
    minWidth: 44,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
    color: palette.ink,
    outlineColor: palette.teal,
    fontFamily: faces.regular,
    fontSize: typeSizes.bar.fontSize,
  },
  tall: { height: 4 * typeSizes.bar.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: palette.teal },
  refused: { borderColor: palette.wrong, outlineColor: palette.wrong, backgroundColor: tints.red.ground },
});
