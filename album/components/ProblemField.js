import { RadioRow } from '../../ui/RadioRow.js';
import { useController } from 'react-hook-form';

import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';

const PROBLEM_OPTIONS = [
  { problem: 'unreachable', title: 'I can’t reach it', subtitle: 'Private, fenced off or closed' },
  { problem: 'unsafe', title: 'It isn’t safe', subtitle: 'Traffic, a drop or another danger' },
  { problem: 'wrong', title: 'Something is wrong', subtitle: 'Its position, name or story' },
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
      <Card isList role="radiogroup" aria-label="Problem">
        {PROBLEM_OPTIONS.map(renderOption)}
      </Card>
      <Notice tone="danger" text={error?.message} />
    </>
  );
}
