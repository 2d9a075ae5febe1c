import { formatFieldError } from '../../i18n/fieldErrors.js';
import { t } from '../../i18n/index.js';
import { RadioRow } from '../../ui/RadioRow.js';
import { useController } from 'react-hook-form';

import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';

const getProblemOptions = () => [
  {
    problem: 'unreachable',
    title: t('I can’t reach it'),
    subtitle: t('Private, fenced off or closed'),
  },
  {
    problem: 'unsafe',
    title: t('It isn’t safe'),
    subtitle: t('Traffic, a drop or another danger'),
  },
  { problem: 'wrong', title: t('Something is wrong'), subtitle: t('Its position, name or story') },
];

/** A radio group bound to the react-hook-form field 'problem'. */
export function ProblemField({ control }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'problem' });

  const renderOption = ({ problem, title, subtitle }) => (
    <RadioRow
      key={problem}
      title={title}
      subtitle={subtitle}
      isSelected={problem === value}
      onPress={() => onChange(problem)}
    />
  );

  return (
    <>
      <Card isList role="radiogroup" aria-label={t('Problem')}>
        {getProblemOptions().map(renderOption)}
      </Card>
      <Notice tone="danger" text={error && formatFieldError(error.message)} />
    </>
  );
}
