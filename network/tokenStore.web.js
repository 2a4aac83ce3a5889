const keyFor = (userId) => `token.${userId}`;

export const readToken = async (userId) => localStorage.getItem(keyFor(userId));
export const storeToken = async (userId, token) => localStorage.setItem(keyFor(userId), token);
export const removeToken = async (userId) => localStorage.removeItem(keyFor(userId));
