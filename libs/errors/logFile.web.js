const KEY = 'errors';

export const readLogFile = () => localStorage.getItem(KEY) ?? '';
export const writeLogFile = (text) => localStorage.setItem(KEY, text);
