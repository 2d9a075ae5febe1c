import { AlbumScreen } from './AlbumScreen.js';
import { CollectionScreen } from './CollectionScreen.js';
import { PhotoScreen } from './PhotoScreen.js';
import { PlaceDetailScreen } from './PlaceDetailScreen.js';
import {
  CollectionPostcardScreen,
  OutingPostcardScreen,
  PlacePostcardScreen,
} from './PostcardScreens.js';
import { ReportPlaceScreen } from './ReportPlaceScreen.js';
import { RevealScreen } from './RevealScreen.js';

export const albumTabScreens = { Album: AlbumScreen };

export const albumRootScreens = {
  Reveal: RevealScreen,
  PlaceDetail: PlaceDetailScreen,
  Collection: CollectionScreen,
  PlacePostcard: PlacePostcardScreen,
  CollectionPostcard: CollectionPostcardScreen,
  OutingPostcard: OutingPostcardScreen,
  Photo: PhotoScreen,
  ReportPlace: ReportPlaceScreen,
};
