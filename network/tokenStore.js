import * as SecureStore from 'expo-secure-store';

// A token for each user, so that a queued account deletion can finish after its user has left.
const keyFor = (userId) => `token.${userId}`;

export const readToken = (userId) => SecureStore.getItemAsync(keyFor(userId));
export const storeToken = (userId, token) => SecureStore.setItemAsync(keyFor(userId), token);
export const removeToken = (userId) => SecureStore.deleteItemAsync(keyFor(userId));
