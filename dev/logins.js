const password = 'cobblestones';

export const logins = {
  newcomer: { email: 'newcomer@example.com', password, name: 'Newcomer', about: 'a new profile' },
  regular: {
    email: 'regular@example.com',
    password,
    name: 'Regular',
    about: 'three weeks of history',
  },
  neighbour: {
    email: 'neighbour@example.com',
    password,
    name: 'Neighbour',
    about: 'Regular’s friend',
  },
};
