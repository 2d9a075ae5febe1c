import { SegmentedControl } from './SegmentedControl.js';

const MODE_OPTIONS = [
  { value: 'walk', title: 'Walk' },
  { value: 'bike', title: 'Bike' },
];

export function ModeControl({ value, onChange }) {
  return (
    <SegmentedControl
      label="Walk or bike"
      options={MODE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
