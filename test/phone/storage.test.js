import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../drivers/storage.js';

beforeEach(() => AsyncStorage.clear());

test('getItems returns values in key order, with null for a missing key', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  expect(await storage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

test('removeItems removes only the given keys', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  await storage.removeItems(['first']);

  expect(await storage.listKeys()).toEqual(['second']);
});
