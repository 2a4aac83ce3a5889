import { useTranslation } from 'react-i18next';
import { ILLUMINANTS, OBSERVERS } from '../../libs/color/index.js';
import Card from '../ui/Card.js';
import Segmented from '../ui/Segmented.js';
import Txt from '../ui/Txt.js';

/** Asks what a file leaves open. Nothing is chosen beforehand, since a guess would pass unseen. */
export default function FileQuestions({ questions, answers, onAnswer }) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  const choices = {
    scale: [
      t('The values are'),
      [
        [100, t('Percent')],
        [1, t('Fractions')]
      ]
    ],
    illuminant: [t('Illuminant of the values'), ILLUMINANTS.map((name) => [name, name])],
    observer: [t('Observer of the values'), OBSERVERS.map((degrees) => [degrees, `${degrees}°`])]
  };
  return (
    <Card title={t('The file does not say')}>
      <Txt>{t('A wrong answer gives wrong colors. If you are not sure, ask the sender.')}</Txt>
      {questions.flatMap((question) => {
        const [label, options] = choices[question];
        return [
          <Txt key={label} variant="caption">
            {label}
          </Txt>,
          <Segmented
            key={question}
            label={label}
            options={options}
            value={answers[question]}
            onChange={(picked) => onAnswer({ [question]: picked })}
          />
        ];
      })}
    </Card>
  );
}
