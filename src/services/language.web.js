// expo-localization would also work out currencies and separators here, which slows the start by a twelfth.
export const deviceLanguage = navigator.language.split('-')[0];
