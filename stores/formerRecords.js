import { eraseFromPhone } from '../libs/account/erase.js';
import {
  findFormerRecords,
  keepFormerRecords,
  proveFormerAccount
} from '../libs/account/formerAccounts.js';
import { changeRecords, useRecordsQuery } from './records.js';

/** `{ id, email, isProven }` of a lost account that left records under this address, or null. */
export const useFormerAccount = () => useRecordsQuery('formerAccount', findFormerRecords).data;

/** Resolves to whether that was its password. */
export const unlockFormerAccount = ({ id }, password) =>
  changeRecords(proveFormerAccount, id, password);

export const keepFormerAccount = ({ id }) => changeRecords(keepFormerRecords, id);

export const eraseFormerAccount = ({ id }) => changeRecords(() => eraseFromPhone(id));
