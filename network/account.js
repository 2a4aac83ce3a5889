import { client } from './client.js';

/** The user as the server has them now. */
export const fetchAccount = async (userId) => (await client.get('/account', { userId })).data;

export const deleteAccountOnServer = (userId) => client.delete('/account', { userId });

export const putEntitlement = (userId, entitlement) =>
  client.put('/account/entitlement', entitlement, { userId });
