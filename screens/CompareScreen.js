import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SpectrumChart from '../components/charts/SpectrumChart.js';
import LabEntry from '../components/color/LabEntry.js';
import PreferencesCard from '../components/color/PreferencesCard.js';
import SwatchPair from '../components/color/SwatchPair.js';
import DeltaECard from '../components/compare/DeltaECard.js';
import DifferencesCard from '../components/compare/DifferencesCard.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Figures from '../components/ui/Figures.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { useHeaderButtons } from '../components/ui/useHeaderButtons.js';
import { useScreenPreferences } from '../hooks/useScreenPreferences.js';
import { useSignedInNavigation } from '../hooks/useSignedInNavigation.js';
import { conditionsLabel, hasSpectrum, lockedConditions } from '../libs/color/index.js';
import { compareColors } from '../libs/compare/comparison.js';
import { applyTyping, planTyping } from '../libs/compare/typing.js';
import { formulaLabel } from '../libs/text/labels.js';
import { formatFixed } from '../libs/text/numbers.js';

function Comparison({ pair, roles, onType }) {
  const { t } = useTranslation();
  const navigateSignedIn = useSignedInNavigation();
  const colors = pair.map(({ color }) => color);
  const comparison = compareColors(...colors, useScreenPreferences());
  const { conditions, formula, byIlluminant } = comparison;
  const lock = lockedConditions(...colors);
  const savable = pair.find(({ brand, savedColorId }) => brand && !savedColorId);
  const typedName = t('Typed Lab, {{conditions}}', { conditions: conditionsLabel(conditions) });

  return (
    <Page>
      <SwatchPair
        pair={pair.map((named) => (named.typedHere ? { ...named, name: typedName } : named))}
        roles={roles}
        labs={comparison.labs}
        renderActions={(at) => (
          <Button
            kind="text"
            title={t('Type Lab')}
            label={t('Type Lab for {{role}}', { role: roles[at] })}
            onPress={() => onType(at)}
          />
        )}
      />
      <DeltaECard comparison={comparison} />
      <DifferencesCard comparison={comparison} title={t('Sample minus reference')} />
      <PreferencesCard lock={lock}>
        {lock && (
          <Notice>
            {colors.some((color) => !hasSpectrum(color) && color.origin !== 'typed')
              ? t('Lab-only library: shown at D50/2°')
              : t('Typed Lab: shown at {{conditions}}', { conditions: conditionsLabel(lock) })}
          </Notice>
        )}
      </PreferencesCard>
      {byIlluminant && (
        <Card
          title={t('{{formula}} under each illuminant ({{observer}}°)', {
            formula: formulaLabel(formula),
            observer: conditions.observer
          })}
        >
          <Figures
            figures={byIlluminant.map(({ illuminant, dE }) => [illuminant, formatFixed(dE, 4)])}
          />
          <Txt variant="caption">
            {t('A pair that is close under one light and apart under another is metameric.')}
          </Txt>
        </Card>
      )}
      <SpectrumChart colors={colors} titles={roles} />
      {savable && (
        <Button
          title={t('Save library color')}
          onPress={() => navigateSignedIn(Routes.saveColor, { source: savable })}
        />
      )}
    </Page>
  );
}

/** Takes `pair`, the reference and the sample. One that is null is typed in first. */
export default function CompareScreen({ route }) {
  const { t } = useTranslation();
  const preferences = useScreenPreferences();
  const [pair, setPair] = useState(route.params.pair);
  const [typingAt, setTypingAt] = useState(null);
  const typing = planTyping(pair, typingAt, preferences);
  const roles = [t('Reference'), t('Sample')];

  useHeaderButtons(
    !typing && {
      icon: 'swap-horiz',
      label: t('Swap reference and sample'),
      onPress: () => setPair(([reference, sample]) => [sample, reference])
    }
  );

  if (!typing) return <Comparison pair={pair} roles={roles} onType={setTypingAt} />;
  return (
    <Page>
      <LabEntry
        entries={typing.positions.map((at) => ({
          title: roles[at],
          lab: pair[at]?.typedHere ? pair[at].color.lab : null
        }))}
        initialConditions={typing.conditions}
        locked={typing.locked}
        onSubmit={(labs, conditions) => {
          setPair(applyTyping(pair, typing.positions, labs, conditions));
          setTypingAt(null);
        }}
        onCancel={typingAt !== null && (() => setTypingAt(null))}
      />
    </Page>
  );
}
