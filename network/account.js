import { client } from './client.js';

/** Resolves only on the server's own 204: a proxy's 200 page is no confirmation. */
export const deleteAccountOnServer = (userId) =>
  client.delete('/account', { userId, validateStatus: (status) => status === 204 });

export const putEntitlement = (userId, entitlement) =>
  client.put('/account/entitlement', entitlement, { userId });
