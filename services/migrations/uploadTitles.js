const PHOTO_TITLE_PREFIX = /^(Photo|Deleting the photo) of /;

/** Format 1 stored an English `title` with each queue item. Only the place's name in it is data. */
export const uploadTitles = {
  id: 'upload-titles',

  migrateAccount: ({ updateItems }) =>
    updateItems('uploads/', ({ title, ...item }) => {
      if (title === undefined || item.kind === 'activity') return item;
      const name = item.kind === 'photo' ? title.replace(PHOTO_TITLE_PREFIX, '') : title;
      return { ...item, place: { name } };
    }),
};
