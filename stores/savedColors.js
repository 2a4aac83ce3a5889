import {
  archiveStandard,
  deleteSavedColor,
  listFolders,
  listSavedColors,
  listStandards,
  makeStandard,
  storeSavedColor
} from '../libs/database/savedColors.js';
import { specificationOf } from '../libs/inspection/index.js';
import { saveWithPhoto } from '../libs/photos/saveWithPhoto.js';
import { usePreferences } from './preferences.js';
import { changeRecords, useRecordsQuery } from './records.js';

export const useSavedColors = () => useRecordsQuery('savedColors', listSavedColors);
export const useRecentFolders = () => useRecordsQuery('folders', listFolders);
export const useStandards = () => useRecordsQuery('standards', listStandards);

/** Creates or updates a saved color, whose `photo` is a form's photo field. */
export const saveColor = (saved) => changeRecords(saveWithPhoto, storeSavedColor, saved);

export const starColor = (saved) =>
  changeRecords(makeStandard, saved.id, specificationOf(saved, usePreferences.getState()));

export const archiveColor = ({ id }) => changeRecords(archiveStandard, id);
export const deleteColor = ({ id }) => changeRecords(deleteSavedColor, id);
