import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { space, TOUCH } from '../../ui/theme.js';

/** A heading between cards. With `onSeeAll` it has a link to the full list. */
export function SectionHeader({ title, detail, seeAllLabel, onSeeAll }) {
  return (
    <Row gap={space.tight} isWrapping style={styles.row}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {detail ? <Text color="muted">{detail}</Text> : null}
      {onSeeAll && (
        <Button
          title={t('See all')}
          label={seeAllLabel}
          variant="link"
          isCompact
          onPress={onSeeAll}
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    alignContent: 'center',
    marginBottom: -space.tight,
    paddingLeft: space.hair,
  },
  link: { marginLeft: 'auto', paddingHorizontal: space.hair },
});
