import { getLanguage, setLanguage, t } from './index.js';

/** The purpose strings of Info.plist in `language`. They are compiled into the iOS app. */
export function getPermissionTexts(language) {
  const previousLanguage = getLanguage();
  setLanguage(language);
  const backgroundLocation = t(
    'Cobblehop keeps recording your walk or ride while your phone is locked, and stops when you finish.',
  );
  const texts = {
    NSLocationWhenInUseUsageDescription: t(
      'Cobblehop uses your location to show places near you and to record your walks and rides. Their routes are sent to us to count your points.',
    ),
    NSLocationAlwaysAndWhenInUseUsageDescription: backgroundLocation,
    NSLocationAlwaysUsageDescription: backgroundLocation,
    NSCameraUsageDescription: t(
      'Cobblehop uses the camera for your album photos and to scan friend and voucher codes.',
    ),
    NSPhotoLibraryUsageDescription: t('Cobblehop adds the photo you choose to your album.'),
    NSMotionUsageDescription: t(
      'Cobblehop reads your motion activity during a walk or ride, to tell cycling from a bus, tram or car.',
    ),
  };
  setLanguage(previousLanguage);
  return texts;
}
