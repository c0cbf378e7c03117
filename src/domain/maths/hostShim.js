// MathJax reads these two strings as it is imported, and React Native's `navigator` has neither.
if (globalThis.navigator) {
  navigator.appVersion ??= '';
  navigator.userAgent ??= '';
}
