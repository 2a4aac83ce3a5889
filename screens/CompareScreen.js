import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import DeltaECard from '../components/compare/DeltaECard.js';
import DifferencesCard from '../components/compare/DifferencesCard.js';
import Figures from '../components/ui/Figures.js';
import LabEntry from '../components/color/LabEntry.js';
import { conditionsLabel, formulaLabel } from '../libs/text/labels.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import PreferencesCard from '../components/color/PreferencesCard.js';
import SpectrumChart from '../components/charts/SpectrumChart.js';
import SwatchPair from '../components/color/SwatchPair.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { useHeaderButton } from '../hooks/useHeaderButton.js';
import { useScreenPreferences } from '../hooks/usePreferences.js';
import { useSignedInNavigation } from '../hooks/useSignedInNavigation.js';
import { compareColors } from '../libs/compare/comparison.js';
import { lockedConditions } from '../libs/compare/sides.js';
import { applyTyping, planTyping } from '../libs/compare/typing.js';
import { formatFixed } from '../libs/text/numbers.js';

function Comparison({ sides, roles, onType }) {
  const { t } = useTranslation();
  const navigateSignedIn = useSignedInNavigation();
  const comparison = compareColors(...sides, useScreenPreferences());
  const { conditions, formula, byIlluminant } = comparison;
  const lock = lockedConditions(...sides);
  const savable = sides.find((side) => side.canBeSaved);
  const [first, second] = sides
    .map(({ reflectance }, at) => ({ reflectance, title: roles[at] }))
    .filter(({ reflectance }) => reflectance);
  const typedName = t('Typed Lab, {{conditions}}', { conditions: conditionsLabel(conditions) });

  return (
    <Page>
      <SwatchPair
        sides={sides.map((side) => (side.typed ? { ...side, name: typedName } : side))}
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
            {sides.some((side) => !side.reflectance && !side.typed)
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
      {first && (
        <SpectrumChart
          first={first.reflectance}
          firstTitle={first.title}
          second={second?.reflectance}
          secondTitle={second?.title}
        />
      )}
      {savable && (
        <Button
          title={t('Save library color')}
          onPress={() => navigateSignedIn(Routes.saveColor, { side: savable })}
        />
      )}
    </Page>
  );
}

/** Takes `sides`, the reference and the sample. One that is null is typed in first. */
export default function CompareScreen({ route }) {
  const { t } = useTranslation();
  const preferences = useScreenPreferences();
  const [sides, setSides] = useState(route.params.sides);
  const [typingAt, setTypingAt] = useState(null);
  const typing = planTyping(sides, typingAt, preferences);
  const roles = [t('Reference'), t('Sample')];

  useHeaderButton(
    !typing && {
      icon: 'swap-horiz',
      label: t('Swap reference and sample'),
      onPress: () => setSides(([reference, sample]) => [sample, reference])
    }
  );

  if (!typing) return <Comparison sides={sides} roles={roles} onType={setTypingAt} />;
  return (
    <Page>
      <LabEntry
        entries={typing.positions.map((at) => ({
          title: roles[at],
          lab: sides[at]?.typed ? sides[at].lab : null
        }))}
        initialConditions={typing.conditions}
        locked={typing.locked}
        onSubmit={(labs, conditions) => {
          setSides(applyTyping(sides, typing.positions, labs, conditions));
          setTypingAt(null);
        }}
        onCancel={typingAt !== null && (() => setTypingAt(null))}
      />
    </Page>
  );
}
