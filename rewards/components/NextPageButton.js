import { StyleSheet, View } from 'react-native';

import { formatError } from '../../i18n/format.js';
import { Button } from '../../ui/Button.js';
import { Notice } from '../../ui/Notice.js';
import { space } from '../../ui/theme.js';

/** Loads the next page of the infinite `query`. */
export function NextPageButton({ title, query }) {
  return (
    <View style={styles.footer}>
      <Notice tone="danger" text={formatError(query.error)} />
      <Button
        title={title}
        variant="secondary"
        isLoading={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.gap },
});
