/** The address of each screen on the web. Home always lies under the screen that an address opens. */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Grade: 'grade/:gradeCode',
      Chapter: 'chapter/:chapterId',
      Quiz: 'quiz/:chapterId/:attemptId',
      Search: 'search',
      Exercise: 'exercise/:chapterId/:name',
      Tools: 'tools',
      Tool: 'tools/:toolId',
      Challenge: 'challenge',
      Favourites: 'favourites',
      Profile: 'profile',
      Licences: 'licences',
      Missing: '*',
    },
  },
};
