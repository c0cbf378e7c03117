import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function watchKeyboard(onChange) {
  const watchers = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, onChange));
  return () => watchers.forEach((watcher) => watcher.remove());
}

// On Android, KeyboardAvoidingView takes the keyboard's closing for a resize, and keeps the system bars' height as padding.
const mayPad = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view that ends where the system keyboard begins. */
export function AboveKeyboard(props) {
  return <KeyboardAvoidingView behavior="padding" enabled={useSyncExternalStore(watchKeyboard, mayPad)} {...props} />;
}
