// The mutation holds the error for the screen to show, and the query client has logged it.
const shownByScreen = () => {};

/** Starts a mutation, and resolves once it has succeeded or failed: what a Button waits for. */
export const untilSettled = (mutation, variables, callbacks) =>
  mutation.mutateAsync(variables, callbacks).catch(shownByScreen);
