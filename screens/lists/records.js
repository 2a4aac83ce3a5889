import { Routes } from '../../constants/routes.js';
import ColorScreen from '../ColorScreen.js';
import EditColorScreen from '../EditColorScreen.js';
import FolderScreen from '../FolderScreen.js';
import PickReferenceScreen from '../PickReferenceScreen.js';
import ResultScreen from '../ResultScreen.js';
import SaveColorScreen from '../SaveColorScreen.js';
import ScanNoteScreen from '../ScanNoteScreen.js';

export const recordsScreens = (t) => [
  [Routes.result, ResultScreen, t('Result')],
  [Routes.scanNote, ScanNoteScreen, t('Note and photo')],
  [Routes.pickReference, PickReferenceScreen, t('Compare with')],
  [Routes.color, ColorScreen, t('Color')],
  [Routes.folder, FolderScreen, t('Folder')],
  [Routes.saveColor, SaveColorScreen, t('Save as color')],
  [Routes.editColor, EditColorScreen, t('Edit color')]
];
