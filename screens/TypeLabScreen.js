import LabEntry from '../components/compare/LabEntry.js';
import { Routes } from '../constants/routes.js';

/** Takes the `pair` of the Compare beneath it, and the `position` to type over. */
export default function TypeLabScreen({ navigation, route }) {
  return (
    <LabEntry {...route.params} onSubmit={(pair) => navigation.popTo(Routes.compare, { pair })} />
  );
}
