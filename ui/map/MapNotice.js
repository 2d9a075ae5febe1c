import { t } from '../../i18n/index.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { Sheet } from '../Sheet.js';
import { Text } from '../Text.js';
import { useHasLargeText } from '../useHasLargeText.js';
import { useSheet } from '../useSheet.js';

function TruncatedNotice({ text, actionTitle, onPress, ...noticeProps }) {
  const [isSheetOpen, openSheet, closeSheet] = useSheet();

  function runAction() {
    closeSheet();
    onPress();
  }

  return (
    <>
      <Notice {...noticeProps} text={text} numberOfLines={2} onPress={openSheet} />
      {isSheetOpen && (
        <Sheet title={t('Notice')} onDismiss={closeSheet}>
          <Text>{text}</Text>
          {onPress && <Button title={actionTitle} onPress={runAction} />}
        </Sheet>
      )}
    </>
  );
}

/** A Notice over a map. With large text it shows two lines, and the rest in a sheet. */
export function MapNotice(props) {
  return useHasLargeText() ? <TruncatedNotice {...props} /> : <Notice {...props} />;
}
