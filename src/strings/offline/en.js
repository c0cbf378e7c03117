export const en = {
  title: 'Offline',
  phases: {
    storing: 'Saving on this device…',
    ready: 'The app is ready to use offline.',
    partial: 'To spare your mobile data, not everything is saved yet.',
    interrupted: 'Saving will go on as soon as the connection is back.',
    full: 'This device has too little room left to save everything.',
    unavailable: 'This browser cannot keep the app. It needs a connection.',
  },
  missingGrades: (codes) => `Not complete yet: ${codes}.`,
  missingVoice: 'Only the voice is missing.',
  voice: 'A grade’s voice is saved when you open that grade.',
  storeRest: (megabytes) => `Save the rest (${megabytes}\u00a0MB)`,
  update: 'A new version is available.',
  applyUpdate: 'Update',
  updateFailed: 'The update needs a connection.',
};
