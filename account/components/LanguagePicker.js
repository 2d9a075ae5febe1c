import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getLanguage, t } from '../../i18n/index.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ListRow } from '../../ui/ListRow.js';
import { RadioRow } from '../../ui/RadioRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { useSheet } from '../../ui/useSheet.js';

const getLanguageName = () => LANGUAGES[getLanguage()].name;

function LanguageSheet({ onDismiss }) {
  const { languageSetting } = useServices();
  const { override } = useStore(languageSetting);

  function selectLanguage(language) {
    languageSetting.setState({ override: language });
    onDismiss();
  }

  return (
    <Sheet title={t('Language')} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('Language')}>
        <RadioRow
          title={t('Same as my phone')}
          isSelected={override === null}
          onPress={() => selectLanguage(null)}
        />
        {Object.entries(LANGUAGES).map(([language, { name }]) => (
          <RadioRow
            key={language}
            title={name}
            accessibilityLanguage={language}
            isSelected={override === language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function LanguageRow() {
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  return (
    <>
      <ListRow
        icon="language"
        title={t('Language')}
        subtitle={getLanguageName()}
        onPress={() => openSheet()}
      />
      {isSheetOpen && <LanguageSheet onDismiss={closeSheet} />}
    </>
  );
}

export function LanguageButton() {
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  return (
    <>
      <Button
        title={getLanguageName()}
        label={t('Language: {language}', { language: getLanguageName() })}
        icon="language"
        variant="link"
        isCompact
        onPress={openSheet}
        style={styles.button}
      />
      {isSheetOpen && <LanguageSheet onDismiss={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
