import { credits } from '../credits.js';

export const viewpoints = [
  {
    osmRef: 'way/225984496',
    name: 'Alter Peter',
    lat: 48.13653,
    lon: 11.57561,
    history:
      'Old Peter is the tower of the oldest church in the inner city. Monks had settled around St Peter’s before Munich was officially founded in 1158. The tower took its present shape by 1621, and repays the climb with a view over the whole town.',
    facts: ['It is 91 metres high.', 'A Romanesque church lies beneath the Gothic one.'],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'node/596134014',
    name: 'New Town Hall Tower',
    lat: 48.1375,
    lon: 11.5755,
    history:
      'It looks medieval, but this 85-metre tower is a child of the early 1900s. Georg von Hauberrisser spent some forty years on the town hall, starting in the east in 1867 and saving the tower for the last stage. Crowds gather below every day for its Glockenspiel.',
    facts: [
      'The town hall has 400 rooms.',
      'Nearly the whole cellar is a restaurant.',
      'Football titles are celebrated on the first-floor balcony.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/222512592',
    name: 'Frauenkirche South Tower',
    lat: 48.13846,
    lon: 11.57297,
    history:
      'The cathedral’s twin towers rule Munich’s skyline, and this is the one with the view. The brick church was standing by 1488, but its famous rounded caps only arrived in 1524 and 1525.',
    facts: ['The tower is just short of 100 metres tall.', 'The lookout is also a bell tower.'],
    ...credits.monumentsAndGuide,
  },
];
