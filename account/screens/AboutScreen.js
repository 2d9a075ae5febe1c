import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { HowItWorksCard } from '../components/HowItWorksCard.js';
import { useLegalLinks } from '../components/LegalLinks.js';

const getCredits = () => [
  {
    title: t('Places'),
    subtitle: t('© OpenStreetMap contributors, under the Open Database License'),
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: t('Stories'),
    subtitle: t(
      'Shortened from Wikipedia, under CC BY-SA 4.0, unless a story names another source',
    ),
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  {
    title: t('Facts'),
    subtitle: t('From Wikidata, under CC0, and from OpenStreetMap'),
    url: 'https://www.wikidata.org/wiki/Wikidata:Licensing',
  },
  {
    title: t('Typeface'),
    subtitle: t('Inter, under the SIL Open Font License 1.1'),
    url: 'https://openfontlicense.org',
  },
  {
    title: t('Icons'),
    subtitle: t('Material Icons, under the Apache License 2.0'),
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
];

function LinkRow(props) {
  const icon = <Icon name="open-in-new" size={18} color={colors.muted} />;
  return <ListRow role="link" trailing={icon} hasChevron={false} {...props} />;
}

export function AboutScreen() {
  const { appState } = useDrivers();
  const legalLinks = useLegalLinks();

  return (
    <Screen title={t('About Cobblehop')}>
      <Card isList>
        {legalLinks.map((link) => (
          <LinkRow key={link.title} {...link} />
        ))}
      </Card>
      <HowItWorksCard />
      <Card title={t('What we store')}>
        <Text color="muted">
          {t(
            'Your e-mail address and name, the route of each walk and ride, and your discoveries, photos, points, badges, friends, vouchers and reports. They’re kept on Google’s Firebase servers, with a copy on this phone, until you delete them.',
          )}
        </Text>
        <Text color="muted">
          {t(
            'Your route is recorded only between Start and Finish. There are no ads and no analytics.',
          )}
        </Text>
      </Card>
      <Card title={t('Who sees it')} isList>
        <ListRow
          icon="group"
          title={t('Friends')}
          subtitle={t(
            'Your name, your weekly points and what you choose under Privacy. Never a route, position, photo or e-mail address.',
          )}
        />
        <ListRow
          icon="storefront"
          title={t('Shops')}
          subtitle={t('The voucher you show them, and nothing about you.')}
        />
        <ListRow
          icon="build"
          title={t('The Cobblehop team')}
          subtitle={t(
            'The problems you report. Those who run the service can also access its database.',
          )}
        />
      </Card>
      <Card title={t('Credits and licences')} isList>
        {getCredits().map(({ title, subtitle, url }) => (
          <LinkRow
            key={title}
            title={title}
            subtitle={subtitle}
            onPress={() => appState.openUrl(url)}
          />
        ))}
      </Card>
    </Screen>
  );
}
