import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { formatLanguageName } from '../../i18n/labels.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useStory } from '../../services/hooks/serverData.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { categories, space, TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';

function StoryCredit({ story: { source, sourceUrl, licence, language } }) {
  const { appState } = useDrivers();
  const credit = [
    t('Source: {source}', { source }),
    licence,
    language && t('Language: {language}', { language: formatLanguageName(language) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const text = (
    <Text variant="caption" color={sourceUrl ? 'link' : 'muted'} style={styles.credit}>
      {credit}
    </Text>
  );
  if (!sourceUrl) return text;
  return (
    <Touchable role="link" onPress={() => appState.openUrl(sourceUrl)} style={styles.creditLink}>
      {text}
    </Touchable>
  );
}

/** The history, facts and source of the album `entry`. */
export function PlaceStory({ entry }) {
  const storyQuery = useStory(entry);
  return (
    <QueryBoundary
      query={storyQuery}
      offlineText={t(
        'This story isn’t on your phone yet. It will be in your album once you’re back online.',
      )}
    >
      {(story) => (
        <>
          <Card title={t('History')}>
            {story.history ? (
              <Text selectable accessibilityLanguage={story.language || undefined}>
                {story.history}
              </Text>
            ) : (
              <Text color="muted">
                {t(
                  'We haven’t found a written history of this place yet. Have a good look around.',
                )}
              </Text>
            )}
          </Card>
          {story.facts.length > 0 && (
            <Card title={t('Curious facts')}>
              {story.facts.map((fact, index) => (
                <Row key={index} style={styles.fact}>
                  <Icon name="lightbulb-outline" color={categories[entry.category].color} />
                  <Text style={styles.factText}>{fact}</Text>
                </Row>
              ))}
            </Card>
          )}
          {story.source ? <StoryCredit story={story} /> : null}
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  factText: { flex: 1 },
  credit: { paddingHorizontal: space.hair },
  creditLink: { minHeight: TOUCH, justifyContent: 'center' },
});
