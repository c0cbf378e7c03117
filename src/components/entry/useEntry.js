import { useState } from 'react';

function createEntry() {
  const fields = new Set();
  let latest;
  return {
    /** Adds a field, `{ press(key) }`, until the returned function is called. */
    add(field) {
      fields.add(field);
      return () => void fields.delete(field);
    },
    enter: (field) => (latest = field),
    press: (key) => (fields.has(latest) ? latest : [...fields][0])?.press(key),
  };
}

/** Joins one `MathsKeypad` to its `MathsField`s: a key goes to the field last entered, or else to the first. */
export const useEntry = () => useState(createEntry)[0];
