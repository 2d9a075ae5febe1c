import { useController } from 'react-hook-form';

import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { colors } from '../../ui/theme.js';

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

  function renderOption({ problem, title, subtitle }) {
    const isSelected = problem === value;
    return (
      <ListRow
        key={problem}
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        hasChevron={false}
        leading={
          <Icon
            name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isSelected ? colors.link : colors.muted}
          />
        }
        onPress={() => onChange(problem)}
      />
    );
  }

  return (
    <>
      <Card isList role="radiogroup" aria-label="Problem">
        {PROBLEM_OPTIONS.map(renderOption)}
      </Card>
      <Notice tone="danger" text={error?.message} />
    </>
  );
}
