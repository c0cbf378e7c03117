import { useLayoutEffect, useRef } from 'react';
import { pressKey } from '../../../domain/tools/typing';

const ROOM_FOR_ERROR = 56;

/** Knows which field the pupil is in and where, so that the key row can type there and the keyboard never hides it. */
export function useCaret(form, scrollRef) {
  const boxes = useRef({});
  const selections = useRef({});
  const latest = useRef(null);
  const wanted = useRef(null);
  const typed = form.mode.fields.filter(({ kind }) => kind !== 'unit');

  useLayoutEffect(() => {
    if (!wanted.current) return;
    const { name, caret } = wanted.current;
    wanted.current = null;
    const box = boxes.current[name];
    box.focus();
    (box.setSelection ?? box.setSelectionRange).call(box, caret, caret);
  });

  return {
    /** Props for the `TextInput` of a field. */
    follow: (name) => ({
      ref: (box) => {
        boxes.current[name] = box;
      },
      onSelectionChange: ({ nativeEvent }) => (selections.current[name] = nativeEvent.selection),
      onFocus() {
        latest.current = name;
        form.setFocused(name);
      },
      onBlur: () => form.setFocused(null),
    }),

    focus: (name) => boxes.current[name].focus(),

    press(key) {
      const field = typed.find(({ name }) => name === latest.current) ?? typed[0];
      const { name } = field;
      const before = form.input[name];
      // A browser's field tells its selection at any time; a phone's only through events.
      const { selectionStart, selectionEnd } = boxes.current[name];
      const known =
        selectionStart === undefined ? selections.current[name] : { start: selectionStart, end: selectionEnd };
      const selection = known?.end <= before.length ? known : { start: before.length, end: before.length };
      const { text, caret } = pressKey(field, before, selection, key);
      selections.current[name] = { start: caret, end: caret };
      wanted.current = { name, caret };
      form.change({ [name]: text });
    },

    /** For the scroll view's `onLayout`, which fires when the keyboard takes its room. */
    keepInView({ nativeEvent: { layout } }) {
      const scroll = scrollRef.current;
      boxes.current[form.focused]?.measureLayout(scroll.getInnerViewRef(), (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_FOR_ERROR - layout.height);
        if (y > 0) scroll.scrollTo({ y, animated: false });
      });
    },
  };
}
