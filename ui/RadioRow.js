import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { colors } from './theme.js';

/** One option of a radio group. Other props go to ListRow. */
export function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      leading={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? colors.link : colors.muted}
        />
      }
      {...props}
    />
  );
}
