import { StyleSheet, View } from 'react-native';

import { listFacts } from '../../i18n/facts/index.js';
import { listVisitDetails } from '../../i18n/facts/visit.js';
import { getLanguage, t } from '../../i18n/index.js';
import { formatLanguageName } from '../../i18n/labels.js';
import { useDrivers, useUnits } from '../../services/hooks/context.js';
import { useStory } from '../../services/hooks/serverData.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { categories, colors, space, TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { listCredits } from '../credits.js';
import { findFactIcon } from '../factIcons.js';

function Credit({ source, sourceUrl, licence }) {
  const { appState } = useDrivers();
  const text = (
    <Text variant="caption" color={sourceUrl ? 'link' : 'muted'} style={styles.credit}>
      {[t('Source: {source}', { source }), licence].filter(Boolean).join(' · ')}
    </Text>
  );
  if (!sourceUrl) return text;
  return (
    <Touchable role="link" onPress={() => appState.openUrl(sourceUrl)} style={styles.creditLink}>
      {text}
    </Touchable>
  );
}

function HistoryCard({ story: { history, language } }) {
  return (
    <Card title={t('History')}>
      {language && language !== getLanguage() ? (
        <Tag
          title={t('Language: {language}', { language: formatLanguageName(language) })}
          icon="translate"
          style={styles.language}
        />
      ) : null}
      <Text selectable accessibilityLanguage={language || undefined}>
        {history}
      </Text>
    </Card>
  );
}

function FactCard({ title, facts, iconColor, defaultIcon }) {
  if (facts.length === 0) return null;
  return (
    <Card title={title}>
      {facts.map(({ type, text }, index) => (
        <Row key={index} style={styles.fact}>
          <Icon name={findFactIcon(type) ?? defaultIcon} color={iconColor} />
          <Text style={styles.factText}>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

function StoryCards({ story, category }) {
  const facts = listFacts(story, useUnits());
  const visitDetails = listVisitDetails(story.visit);
  const { history, isQuiet } = story;
  const credits = listCredits(story, [...facts, ...visitDetails]);

  return (
    <>
      {history ? <HistoryCard story={story} /> : null}
      <FactCard
        title={story.facts.length > 0 && !isQuiet ? t('Curious facts') : t('About this place')}
        facts={facts}
        iconColor={isQuiet ? colors.muted : categories[category].color}
        defaultIcon={isQuiet ? 'info-outline' : 'lightbulb-outline'}
      />
      <FactCard title={t('Visiting')} facts={visitDetails} iconColor={colors.muted} />
      {credits.length > 0 && (
        <View>
          {credits.map(({ source, sourceUrl, licence }, index) => (
            <Credit key={index} source={source} sourceUrl={sourceUrl} licence={licence} />
          ))}
        </View>
      )}
    </>
  );
}

/** Whatever the album `entry` has of a history, facts and visit details, with their sources. */
export function PlaceStory({ entry }) {
  return (
    <QueryBoundary
      query={useStory(entry)}
      offlineText={t(
        'This story isn’t on your phone yet. It will be in your album once you’re back online.',
      )}
    >
      {(story) => <StoryCards story={story} category={entry.category} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  factText: { flex: 1 },
  language: { alignSelf: 'flex-start' },
  credit: { paddingHorizontal: space.hair },
  creditLink: { minHeight: TOUCH, justifyContent: 'center' },
});
