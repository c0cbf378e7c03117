// Evaluated as this file loads, and not at the first tap.
import '../content/catalogue';

export { ChallengeScreen as Challenge } from './challenge/ChallengeScreen';
export { ChapterScreen as Chapter } from './course/ChapterScreen';
export { GradeScreen as Grade } from './course/GradeScreen';
export { ExerciseScreen as Exercise } from './exercise/ExerciseScreen';
export { FavouritesScreen as Favourites } from './favourites/FavouritesScreen';
export { OpenQuizzes } from './home/OpenQuizzes';
export { Proposal } from './home/Proposal';
export { MissingScreen as Missing } from './MissingScreen';
export { OfflineKeeper } from './offline/OfflineKeeper';
export { LicencesScreen as Licences } from './profile/LicencesScreen';
export { ProfileScreen as Profile } from './profile/ProfileScreen';
export { QuizScreen as Quiz } from './quiz/QuizScreen';
export { SearchScreen as Search } from './search/SearchScreen';
export { ToolScreen as Tool } from './tools/ToolScreen';
export { ToolsScreen as Tools } from './tools/ToolsScreen';
