import { useScreenPreferences } from '../../hooks/useScreenPreferences.js';
import { changePreferences } from '../../stores/preferences.js';
import Card from '../ui/Card.js';
import ConditionsPicker from './ConditionsPicker.js';
import FormulaPicker from './FormulaPicker.js';

/** The three pickers, bound to the preferences. `lock` holds the first two at other conditions. */
export default function PreferencesCard({ title, lock, children }) {
  const preferences = useScreenPreferences();
  return (
    <Card title={title}>
      <ConditionsPicker
        value={lock ?? preferences}
        onChange={changePreferences}
        disabled={Boolean(lock)}
      />
      <FormulaPicker
        value={preferences.formula}
        onChange={(formula) => changePreferences({ formula })}
      />
      {children}
    </Card>
  );
}
