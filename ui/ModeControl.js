import { t } from '../i18n/index.js';
import { SegmentedControl } from './SegmentedControl.js';

const getModeOptions = () => [
  { value: 'walk', title: t('Walk') },
  { value: 'bike', title: t('Bike') },
];

export function ModeControl({ value, onChange }) {
  return (
    <SegmentedControl
      label={t('Walk or bike')}
      options={getModeOptions()}
      value={value}
      onChange={onChange}
    />
  );
}
