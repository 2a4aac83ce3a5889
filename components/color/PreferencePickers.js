import { useScreenPreferences } from '../../hooks/useScreenPreferences.js';
import { changePreferences } from '../../stores/preferences.js';
import ConditionsPicker from './ConditionsPicker.js';
import FormulaPicker from './FormulaPicker.js';

/** The three pickers, bound to the preferences. `lock` holds the first two at other conditions. */
export default function PreferencePickers({ lock }) {
  const preferences = useScreenPreferences();
  return (
    <>
      <ConditionsPicker
        value={lock ?? preferences}
        onChange={changePreferences}
        disabled={Boolean(lock)}
      />
      <FormulaPicker
        value={preferences.formula}
        onChange={(formula) => changePreferences({ formula })}
      />
    </>
  );
}
