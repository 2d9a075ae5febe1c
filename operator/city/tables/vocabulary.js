// The words by which table rows are classified, in the main European languages. Spelling is
// normalized with `getNameKey`. A word that starts with "-" also matches the end of a compound.

/** Words for each kind of object. Of several matching endings, the longest decides. */
export const WORDS_BY_KIND = {
  fountain: `fountain -brunnen fuente font fontaine fontana -fontein -fontene -fontenen -fontän
    -springvand fonte chafariz fontanna kašna szökőkút suihkulähde çeşmesi фонтан`,
  sculpture: `sculpture -statue -statuen bust artwork installation mural relief -skulptur -plastik
    -standbild -büste -figur kunstwerk estatua escultura busto buste œuvre statua scultura -beeld
    -byste -staty rzeźba socha szobor -patsas heykeli скульптура`,
  memorial: `memorial -monument -monumentet obelisk cenotaph column -denkmal -mahnmal -ehrenmal
    -gedenkstein -säule monumento colonne colonna columna -minnesmerke -mindesmærke -minnesmärke
    -bauta pomnik památník emlékmű -muistomerkki anıtı памятник`,
  plaque: 'plaque -tafel -stolperstein placa targa lapide plaquette -plakett tablica',
  tomb: 'tomb grave headstone -grabmal grab tumba tombe tombeau tomba nagrobek',
  worship: `church cathedral chapel basilica synagogue mosque -kirche -kapelle dom basilika
    -synagoge moschee iglesia catedral capilla ermita parroquia sinagoga mezquita església église
    cathédrale chapelle basilique mosquée chiesa duomo cattedrale cappella -kerk -kapel -kirke
    -kirken -kapell -kyrka -kyrkan igreja capela kościół kaplica katedra kostel templom -kirkko
    camii церковь собор храм`,
  monastery: `monastery convent abbey priory -kloster abtei monasterio convento abbaye couvent
    monastère monastero abbazia -klooster mosteiro klasztor klášter монастырь`,
  palace: `palace -palais -palast -schloss palacio palau palazzo -paleis -slott -slottet slot pałac
    palác palota дворец`,
  castle: `castle fort fortress citadel burg festung castillo alcázar château castello kasteel
    festning castelo zamek hrad замок крепость`,
  museum: '-museum -museet museo musée museu muzeum müzesi музей',
  theatre: 'theatre -theater opera oper teatro -teater -teatret teatr divadlo театр',
  tower: 'tower -turm torre tour -toren -tårn -tårnet torn wieża věž башня',
  gate: 'gateway lychgate tor stadttor -portal puerta porte porta -poort brama brána ворота',
  bridge: 'bridge -brücke puente pont ponte -brug bro bru -brua -broen most híd silta мост',
  park: `-park -parken garden gardens -garten parque jardín jardines parc jardins parco giardino
    giardini -tuin hage -hagen jardim ogród zahrada -puisto парк сад`,
  cemetery: `cemetery graveyard churchyard -friedhof cementerio cimetière cimitero begraafplaats
    -gravlund -kirkegård cemitério cmentarz hřbitov кладбище`,
  square: `square -platz plaza plaça place piazza -plein -plass -plassen -torg -torget -torv praça
    plac rynek náměstí площадь`,
  building: `building house hall school hotel inn pub café restaurant villa -haus -gebäude bau
    -halle -schule -gymnasium gasthof gaststätte apotheke edificio casa escuela maison bâtiment école
    scuola -huis -gebouw -hus -huset -bygning -skole -gård -gården budynek dům talo дом здание`,
  dwelling: `dwelling houses flats apartment apartments tenement terrace townhouse farmhouse cottage
    cottages residential outbuilding barn shop shops offices wing facade -wohnhaus -mietshaus -geschäftshaus
    -bürgerhaus -eckhaus -doppelhaus -reihenhaus -familienhaus -bauernhaus -häuser -wohngebäude
    -wohnanlage rückgebäude nebengebäude -flügel -teil fassade vivienda viviendas immeuble habitation abitazione -woonhuis
    -woning pand -bolig -bolighus bygård leiegård -bostadshus hyreshus moradia prédio kamienica
    mieszkalny činžovní lakóház asuintalo жилой доходный lodge railings piers gatepiers kiosk
    bollards lamp lamps einfriedung pförtnerhaus verja clôture hekwerk`,
};

/** A kind word after one of these describes another object: "Fountain at the town hall". */
export const PREPOSITIONS = `of at to in on by near for with from behind opposite adjoining des der
  von vom am an im auf bei beim vor für zum zur zu mit neben hinter de del du d a à au aux en di
  della dei delle dello degli al alla van aan bij voor ved på til av i da do dos das na przy w around
  surrounding beside outside within um gegenüber autour près alrededor junto intorno presso rundt`;

/** A text that starts with one of these continues a name with no comma: "Statue of the founder". */
export const GENITIVE_WORDS = 'of der des eines einer de del du di della dei van av da do dos';

/** A clause that starts with one of these gives the present use of a building. */
export const PRESENT_WORDS = `now today jetzt heute ahora hoy actualmente actuellement oggi attualmente
  nu thans nå numera hoje obecnie dnes ныне`;

/** Articles and conjunctions. */
export const ARTICLES = `the and or s die das dem den und oder el la los las y le les l et il lo e
  het og och`;

/** Words that do not tell one name from another. */
export const STOP_WORDS = `${ARTICLES}
  st saint sankt sainte san santa santo sant sint são hl heilig heilige św sv former
  ehem ehemalige ehemaliger ehemaliges ehemaligen ehemals jetzt sog sogenannte sogenannter
  sogenanntes ancien ancienne tidligere voormalig voormalige kath katholische evang evangelisch
  evangelische luth lutherische catholic parish parroquial paroissiale`;

/** The usual headings of each field, in order of preference. */
export const HEADINGS_BY_FIELD = {
  name: `name title titel bezeichnung objektname nombre denominación título nom titre appellation
    dénomination intitulé nome denominazione titolo naam navn tittel namn nazwa název nimi név
    название sitename placename artworktitle titleofwork label objekt`,
  text: `history story description text beschreibung geschichte historia descripción texto
    historique histoire descriptif texte storia descrizione testo descrição descripció beschrijving
    omschrijving beskrivelse beskrivning historie tekst opis popis kuvaus leírás описание
    kurzbeschreibung summary abstract desc details`,
  lat: `lat latitude breite breitengrad latitud latitudine breedtegraad breddegrad szerokość широта
    y ycoord`,
  lon: `lon lng long longitude längengrad longitud longitudine lengtegraad lengdegrad længdegrad
    länge długość долгота x xcoord`,
  position: `geometry coordinates position geopoint geopoint2d latlon latlng koordinaten coordenadas
    coordonnées coordinate koordinater coords wkt geom thegeom point location`,
  kind: `type kind typ objekttyp objektart art gattung kategorie tipo tipología categoría catégorie
    soort kategori rodzaj druh тип category`,
  category: 'category',
  link: `wikipedia wikipediaurl wikipedialink wiki article artikel link url sourceurl enlace lien
    lenke website web`,
  wikidata: 'wikidata wikidataid qid',
  osmRef: 'osmref osm',
  artist: `artist artistname sculptor künstler bildhauer artista escultor artiste sculpteur
    kunstenaar kunstner konstnär`,
  date: 'yearbuilt built baujahr entstehungsjahr bouwjaar byggeår',
};

/** As a label inside the text of an artwork, these also name its artist. */
export const AUTHOR_LABELS = 'author autor auteur autore';

export const splitWords = (text) => text.trim().split(/\s+/);
