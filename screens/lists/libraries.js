import { Routes } from '../../constants/routes.js';
import LibraryScreen from '../LibraryScreen.js';
import LibrarySelectionScreen from '../LibrarySelectionScreen.js';
import MatchesScreen from '../MatchesScreen.js';
import NoticesScreen from '../NoticesScreen.js';

export const librariesScreens = (t) => [
  [Routes.matches, MatchesScreen, t('Matches')],
  [Routes.librarySelection, LibrarySelectionScreen, t('Match against')],
  [Routes.library, LibraryScreen, t('Library')],
  [Routes.notices, NoticesScreen, t('Data notices')]
];
