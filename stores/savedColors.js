import {
  archiveStandard,
  deleteSavedColor,
  findSavedColor,
  listFolders,
  listSavedColors,
  listStandards,
  makeStandard,
  renameSavedFolder,
  savedColorTimeline,
  storeSavedColor
} from '../libs/database/savedColors.js';
import { readSetting, writeSetting } from '../libs/database/settings.js';
import { specificationOf } from '../libs/inspection/index.js';
import { saveWithPhoto } from '../libs/photos/saveWithPhoto.js';
import { usePreferences } from './preferences.js';
import { changeRecords, useRecordsQuery, useTimeline } from './records.js';
import { moveFolderTick } from './sources.js';

const LAST_FOLDER = 'lastFolder';

// `options` are those of useRecordsQuery.
export const useSavedColors = (options) =>
  useRecordsQuery('savedColors', listSavedColors, [], options);
export const useFolderColors = (folder, options) =>
  useRecordsQuery('savedColors', listSavedColors, [folder], options);
export const useFolders = (options) => useRecordsQuery('folders', listFolders, [], options);
export const useStandards = (options) => useRecordsQuery('standards', listStandards, [], options);

/** The colors changed last come first, a page at a time. */
export const useRecentColors = () => useTimeline('recentColors', savedColorTimeline);

/** Its `data` is the record `inHand` until that is read again, and null once it is deleted. */
export const useSavedColor = (id, inHand) =>
  useRecordsQuery('savedColor', findSavedColor, [id], {
    enabled: Boolean(id),
    placeholderData: inHand
  });

/** The folder that a color was last put in, or null. */
export const useLastFolder = () => useRecordsQuery(LAST_FOLDER, readSetting, [LAST_FOLDER]);

/** Creates or updates a saved color, whose `photo` is a form's photo field. */
export const saveColor = (saved) =>
  changeRecords(async (userId) => {
    const before = await findSavedColor(userId, saved.id);
    if (before?.folder !== saved.folder) await writeSetting(userId, LAST_FOLDER, saved.folder);
    await saveWithPhoto(userId, storeSavedColor, saved);
  });

export const renameFolder = (folder, name) =>
  changeRecords(async (userId) => {
    await renameSavedFolder(userId, folder, name);
    await moveFolderTick(userId, folder, name);
    const wasLast = (await readSetting(userId, LAST_FOLDER)) === folder;
    if (wasLast) await writeSetting(userId, LAST_FOLDER, name);
  });

export const starColor = (saved) =>
  changeRecords(makeStandard, saved.id, specificationOf(saved, usePreferences.getState()));

export const archiveColor = ({ id }) => changeRecords(archiveStandard, id);
export const deleteColor = ({ id }) => changeRecords(deleteSavedColor, id);
