export const ILLUMINANTS = ['A', 'F2', 'D50', 'D65'];
export const OBSERVERS = [2, 10];

/** The conditions under which a library states its Lab values. */
export const LIBRARY_CONDITIONS = { illuminant: 'D50', observer: 2 };

export const sameConditions = (first, second) =>
  first.illuminant === second.illuminant && first.observer === second.observer;
