import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useEntry } from '../../../components/entry/useEntry';

const LABEL_HEIGHT = 32;
const ROOM_FOR_READING = 64;

/** Knows the field that the pupil is `editing`, which outlasts its focus, and keeps it clear of the keypad. */
export function useFieldFocus(form, scrollRef) {
  const entry = useEntry();
  const boxes = useRef({});
  const areaRef = useRef(null);
  const visibleHeight = useRef(0);
  const [name, setName] = useState(null);

  /** Shows the fields and their errors, or as much of them as leaves the edited one in view. */
  function reveal() {
    const scroll = scrollRef.current;
    const measure = (view, use) =>
      view?.measureLayout(scroll.getInnerViewRef(), (_left, top, _width, height) => use(top, height));
    measure(boxes.current[name], (fieldTop) =>
      measure(areaRef.current, (top, height) => {
        const y = Math.min(fieldTop - LABEL_HEIGHT, top + height + ROOM_FOR_READING - visibleHeight.current);
        if (y > 0) scroll.scrollTo({ y, animated: false });
      }),
    );
  }

  return {
    entry,
    areaRef,
    reveal,
    editing: form.mode.fields.find((field) => field.name === name),
    moveTo: (next) => boxes.current[next].focus(),

    /** Props for a field. */
    follow: (own) => ({
      ref: (box) => {
        boxes.current[own] = box;
      },
      onFocus() {
        setName(own);
        form.setFocused(own);
      },
      onBlur: () => form.setFocused(null),
    }),

    leave() {
      Keyboard.dismiss();
      setName(null);
    },

    /** For the scroll view's `onLayout`, which fires when the keypad takes its room. */
    onResize({ nativeEvent: { layout } }) {
      visibleHeight.current = layout.height;
      reveal();
    },
  };
}
