import { create } from 'zustand';

/** `count` is the number of forms and tasks that a return to Sign-in has to wait for. */
export const sessionHolds = create(() => ({ count: 0 }));

const add = (change) => sessionHolds.setState(({ count }) => ({ count: count + change }));

/** Returns a function that lets go. */
export function holdSession() {
  add(1);
  return () => add(-1);
}
