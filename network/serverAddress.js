export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL;
