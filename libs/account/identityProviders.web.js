// Both sign-in libraries need a phone.
export const identityProviders = { apple: null, google: null };
