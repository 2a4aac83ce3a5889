import { useTranslation } from 'react-i18next';
import Comparison from '../components/compare/Comparison.js';
import LabEntry from '../components/compare/LabEntry.js';
import Button from '../components/ui/Button.js';
import Page from '../components/ui/Page.js';
import { useHeaderButtons } from '../components/ui/useHeaderButtons.js';
import { Routes } from '../constants/routes.js';
import { useSignedInNavigation } from '../hooks/useSignedInNavigation.js';

/** Takes `pair`, the reference and the sample. One that is null is typed in first. */
export default function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const navigateSignedIn = useSignedInNavigation();
  const { pair } = route.params;
  const isWhole = pair.every(Boolean);
  const setPair = (next) => navigation.setParams({ pair: next });

  useHeaderButtons(
    isWhole && {
      icon: 'swap-horiz',
      label: t('Swap reference and sample'),
      onPress: () => setPair([pair[1], pair[0]])
    }
  );

  if (!isWhole) return <LabEntry pair={pair} onSubmit={setPair} />;
  // From Matches the sample is the color that was found, also when the target is a paint too.
  const savable = [pair[1], pair[0]].find(({ brand, savedColorId }) => brand && !savedColorId);
  const matchedTo = pair.find((named) => named !== savable);
  const footer = savable && (
    <Button
      title={t('Save library color')}
      onPress={() => navigateSignedIn(Routes.saveColor, { source: savable, matchedTo })}
    />
  );
  return (
    <Page footer={footer}>
      <Comparison
        pair={pair}
        onType={(position) => navigation.navigate(Routes.typeLab, { pair, position })}
      />
    </Page>
  );
}
